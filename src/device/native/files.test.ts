import * as library from '@dr.pogodin/react-native-fs';

import { DownloadError } from '../files';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(),
  TemporaryDirectoryPath: '/tmp',
  unlink: jest.fn(),
}));
jest.mock('uuid', () => ({ v4: () => 'uuid' }));

const fs = jest.mocked(library);
const SOURCE = {
  headers: { Authorization: 'Bearer token' },
  uri: 'https://watchpost.example/codes',
};

function mockDownload(statusCode: number) {
  fs.downloadFile.mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({ bytesWritten: 0, jobId: 1, statusCode }),
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  fs.exists.mockResolvedValue(true);
  fs.stat.mockResolvedValue({ size: 10 } as library.StatResultT);
});

test('imports a file under a relative name that keeps its extension', async () => {
  const fileName = await files.importFile('file:///tmp/Gate%20camera.MOV');

  expect(fileName).toBe('uuid.MOV');
  expect(fs.copyFile).toHaveBeenCalledWith(
    '/tmp/Gate camera.MOV',
    '/documents/media/uuid.MOV',
  );
});

test('resolves a stored name against the current container', () => {
  expect(files.getUri('a.jpg')).toBe('file:///documents/media/a.jpg');
});

test('reads the last chunk into a buffer of its exact size', async () => {
  fs.read.mockResolvedValue('AP8=');

  const chunk = await files.readChunk('a.jpg', 8, 100);

  expect(fs.read).toHaveBeenCalledWith(
    '/documents/media/a.jpg',
    2,
    8,
    'base64',
  );
  expect([...new Uint8Array(chunk)]).toEqual([0, 255]);
});

test('does not ask the library for a chunk past the end', async () => {
  const chunk = await files.readChunk('a.jpg', 10, 100);

  expect(chunk.byteLength).toBe(0);
  expect(fs.read).not.toHaveBeenCalled();
});

test('does not unlink a file that is already gone', async () => {
  fs.exists.mockResolvedValue(false);

  await files.deleteFile('a.jpg');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test('deletes stored, cached and temporary files, except the kept ones', async () => {
  fs.readdir.mockResolvedValue(['a', 'b']);

  await files.deleteAllFiles(['b']);

  expect(fs.unlink.mock.calls.flat()).toEqual([
    '/documents/media/a',
    '/cache/a',
    '/cache/b',
    '/tmp/a',
    '/tmp/b',
  ]);
});

test('continues past a cache entry that the system protects', async () => {
  fs.readdir.mockResolvedValue(['a']);
  fs.unlink.mockRejectedValue(new Error('Operation not permitted'));

  await files.deleteAllFiles(['a']);

  expect(fs.unlink).toHaveBeenCalledWith('/tmp/a');
});

test('downloads with the headers and without the HTTP cache', async () => {
  mockDownload(200);

  await files.downloadFile(SOURCE, 'Codes.pdf');

  expect(fs.downloadFile.mock.calls[0]?.[0]).toMatchObject({
    cacheable: false,
    fromUrl: SOURCE.uri,
    headers: SOURCE.headers,
  });
});

test('keeps a download inside its directory, whatever its name', async () => {
  mockDownload(200);

  const uri = await files.downloadFile(SOURCE, '../Dock #2.pdf');

  expect(uri).toBe('file:///cache/uuid/..-Dock%20-2.pdf');
});

test('rejects a refused download, which the library resolves', async () => {
  mockDownload(401);

  await expect(files.downloadFile(SOURCE, 'Codes.pdf')).rejects.toEqual(
    new DownloadError(401),
  );
});

test('rejects an interrupted download, which the library leaves pending', async () => {
  fs.downloadFile.mockImplementation(({ resumable }) => {
    resumable?.({ jobId: 1 });
    return { jobId: 1, promise: new Promise(() => undefined) };
  });

  await expect(files.downloadFile(SOURCE, 'Codes.pdf')).rejects.toThrow(
    'interrupted',
  );
});
