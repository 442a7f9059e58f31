import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export function getNodeBinaryPath(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}
