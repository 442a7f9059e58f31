const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return `${FILE_SCHEME}${encodeURI(path)}`;
}

/** Accepts a path too, because the libraries return either. */
export function toFilePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURI(uri.slice(FILE_SCHEME.length))
    : uri;
}
