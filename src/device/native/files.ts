import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  read,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { base64 } from '@scure/base';
import { v4 as createUuid } from 'uuid';

import { DownloadError, type Files } from '../files';
import type { MediaSource } from '../media';
import { toFilePath, toFileUri } from './filePaths';

// LocalData.swift and the Android manifest exclude this directory from backups.
const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;
const CONNECTION_TIMEOUT_MS = 15_000;

function getMediaPath(fileName: string): string {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

export async function getFileSize(path: string): Promise<number> {
  return (await stat(path)).size;
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function listFileNames(): Promise<string[]> {
  return (await exists(MEDIA_DIRECTORY)) ? readdir(MEDIA_DIRECTORY) : [];
}

function downloadToPath(
  { headers, uri }: MediaSource,
  path: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      fromUrl: uri,
      headers,
      // When iOS could resume an interrupted download, the promise stays pending.
      resumable: () => reject(new Error(`Download of ${uri} was interrupted.`)),
      toFile: path,
    }).promise.then(resolve, reject);
  });
}

/** Skips the entries that the system protects. */
async function emptyDirectory(directory: string): Promise<void> {
  const names = await readdir(directory);
  await Promise.allSettled(names.map((name) => unlink(`${directory}/${name}`)));
}

export const files: Files = {
  async deleteAllFiles(keptFileNames = []) {
    for (const fileName of await listFileNames()) {
      if (!keptFileNames.includes(fileName)) {
        await deletePath(getMediaPath(fileName));
      }
    }
    // These also hold the image loaders' disk caches.
    await emptyDirectory(CachesDirectoryPath);
    await emptyDirectory(TemporaryDirectoryPath);
  },

  deleteFile: (fileName) => deletePath(getMediaPath(fileName)),

  deleteTemporaryFile: (uri) => deletePath(toFilePath(uri)),

  async downloadFile(source, fileName) {
    // The share sheet shows `fileName`, so the directory makes the path unique.
    const directory = `${CachesDirectoryPath}/${createUuid()}`;
    const path = `${directory}/${fileName.replace(/[/\\?#%:]/g, '-')}`;
    await mkdir(directory);
    const { statusCode } = await downloadToPath(source, path);
    if (statusCode !== 200) {
      throw new DownloadError(statusCode);
    }
    return toFileUri(path);
  },

  getSize: (fileName) => getFileSize(getMediaPath(fileName)),

  getUri: (fileName) => toFileUri(getMediaPath(fileName)),

  async importFile(uri) {
    // AVPlayer takes a local file's format from its extension.
    const fileName = `${createUuid()}${/\.\w+$/.exec(uri)?.[0] ?? ''}`;
    await mkdir(MEDIA_DIRECTORY);
    await copyFile(toFilePath(uri), getMediaPath(fileName));
    return fileName;
  },

  listFileNames,

  async readChunk(fileName, offset, length) {
    const path = getMediaPath(fileName);
    const byteCount = Math.min(length, (await getFileSize(path)) - offset);
    // On iOS, a length of 0 reads to the end of the file.
    if (byteCount <= 0) {
      return new ArrayBuffer(0);
    }
    const encoded = await read(path, byteCount, offset, 'base64');
    return base64.decode(encoded).slice().buffer;
  },
};
