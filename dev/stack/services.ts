import path from 'node:path';

import {
  getNodeBinaryPath,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './paths';
import type { ServiceDefinition } from './Service';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/watchpost';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';
export const VITE_CONFIG_PATH = path.join(
  ROOT_DIRECTORY,
  'dev/preview/vite.config.mts',
);

export interface StackSettings {
  databaseUrl: string;
  /** Holds media files, beat's schedule and Vite's cache. */
  dataDirectory: string;
  emailUrl: string;
  ports: { api: number; oidc: number; preview: number };
  redisPrefix: string;
  redisUrl: string;
}

/** Every process uses `localhost`, which a phone reaches through `adb reverse`. */
export function getOrigin(port: number): string {
  return `http://localhost:${port}`;
}

/** The production settings module, with local values. */
export function createServerEnvironment(
  settings: StackSettings,
): NodeJS.ProcessEnv {
  const { ports } = settings;
  return {
    ALLOWED_HOSTS: 'localhost,127.0.0.1',
    DATABASE_POOL_SIZE: '5',
    DATABASE_URL: settings.databaseUrl,
    DJANGO_SETTINGS_MODULE: 'config.settings',
    EMAIL_URL: settings.emailUrl,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
    MEDIA_ROOT: path.join(settings.dataDirectory, 'media'),
    OIDC_ISSUER: getOrigin(ports.oidc),
    PUBLIC_URL: getOrigin(ports.api),
    PYTHONPATH: [ROOT_DIRECTORY, SERVER_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    REDIS_PREFIX: settings.redisPrefix,
    REDIS_URL: settings.redisUrl,
    SECRET_KEY: 'a-signing-key-that-only-development-and-tests-use',
    SIGN_IN_REDIRECT_URIS: `watchpost://auth,${getOrigin(ports.preview)}/preview/signed-in.html`,
  };
}

function definePythonService(
  name: string,
  settings: StackSettings,
  args: string[],
): ServiceDefinition {
  return {
    args: ['-m', ...args],
    command: PYTHON_PATH,
    cwd: SERVER_DIRECTORY,
    env: createServerEnvironment(settings),
    name,
  };
}

export function defineWeb(
  settings: StackSettings,
  extraArgs: string[] = [],
): ServiceDefinition {
  const port = settings.ports.api;
  return {
    ...definePythonService('web', settings, [
      'uvicorn',
      'config.asgi:application',
      `--port=${port}`,
      '--lifespan=off',
      '--ws-per-message-deflate=false',
      '--ws-max-size=4096',
      ...extraArgs,
    ]),
    port,
  };
}

export function defineWorker(settings: StackSettings): ServiceDefinition {
  return definePythonService('worker', settings, [
    'celery',
    '--app=config',
    '--quiet',
    'worker',
    '--concurrency=2',
    '--without-gossip',
    '--without-mingle',
  ]);
}

/** Joins uploads, so that the other worker is always free for alert deadlines. */
export function defineMediaWorker(settings: StackSettings): ServiceDefinition {
  return definePythonService('media', settings, [
    'celery',
    '--app=config',
    '--quiet',
    'worker',
    '--queues=media',
    '--hostname=media@%h',
    '--pool=solo',
    '--without-gossip',
    '--without-mingle',
  ]);
}

export function defineBeat(settings: StackSettings): ServiceDefinition {
  return definePythonService('beat', settings, [
    'celery',
    '--app=config',
    '--quiet',
    'beat',
    `--schedule=${path.join(settings.dataDirectory, 'beat-schedule')}`,
  ]);
}

export function defineOidcProvider({
  ports,
}: StackSettings): ServiceDefinition {
  return {
    args: [
      '--import=tsx',
      'dev/oidc/main.mts',
      `--port=${ports.oidc}`,
      `--redirect-uri=${getOrigin(ports.api)}/auth/sso/callback`,
    ],
    command: process.execPath,
    name: 'oidc',
    port: ports.oidc,
  };
}

export function definePreview(
  { dataDirectory, ports }: Pick<StackSettings, 'dataDirectory' | 'ports'>,
  viteArgs: string[],
): ServiceDefinition {
  return {
    args: [
      ...viteArgs,
      `--config=${VITE_CONFIG_PATH}`,
      `--port=${ports.preview}`,
      '--strictPort',
      '--logLevel=warn',
    ],
    command: getNodeBinaryPath('vite'),
    env: {
      API_URL: `http://127.0.0.1:${ports.api}`,
      PREVIEW_CACHE_DIRECTORY: path.join(dataDirectory, 'vite'),
    },
    name: 'preview',
    port: ports.preview,
  };
}
