/** `npm run dev`: prepares the database, then runs every process until Ctrl-C. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import seed from './seed/organisations.json';
import { getNodeBinaryPath, LOCAL_DIRECTORY } from './stack/paths';
import { isPortListening } from './stack/ports';
import { runPythonModule } from './stack/runPythonModule';
import { Service, type ServiceListener } from './stack/Service';
import {
  DATABASE_URL,
  defineBeat,
  defineMediaWorker,
  defineOidcProvider,
  definePreview,
  defineWeb,
  defineWorker,
  getOrigin,
  REDIS_URL,
  type StackSettings,
} from './stack/services';

const ports = {
  api: Number(process.env.API_PORT ?? 8000),
  metro: Number(process.env.METRO_PORT ?? 8081),
  oidc: Number(process.env.OIDC_PORT ?? 9000),
  preview: Number(process.env.PREVIEW_PORT ?? 5173),
};

const settings: StackSettings = {
  databaseUrl: DATABASE_URL,
  dataDirectory: path.join(LOCAL_DIRECTORY, 'dev'),
  emailUrl: 'consolemail://',
  ports,
  redisPrefix: `watchpost-dev-${ports.api}`,
  redisUrl: REDIS_URL,
};

const listener: ServiceListener = {
  onOutput: (name, line) => console.log(`${name.padEnd(7)} | ${line}`),
  onUnexpectedExit: (name) => exitWithError(`The ${name} process exited.`),
};

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortListening(port)) {
      throw new Error(
        `Port ${port} is in use: stop what listens on it, or set ${name.toUpperCase()}_PORT.`,
      );
    }
  }
}

function formatLogins(): string {
  return seed.organisations
    .flatMap(({ name, users }) => [
      `  ${name}`,
      ...users.map((user) => {
        const method =
          'has_password' in user
            ? `password ${seed.password}`
            : 'single sign-on';
        return `    ${user.role.padEnd(11)}${user.email.padEnd(26)}${method}`;
      }),
    ])
    .join('\n');
}

function printSummary(): void {
  const reverseCommands = [ports.api, ports.oidc, ports.metro]
    .map((port) => `adb reverse tcp:${port} tcp:${port}`)
    .join(' && ');
  console.log(`
Watchpost is running. Ctrl-C stops it.

  Preview        ${getOrigin(ports.preview)}/preview/  (each tab is one phone)
  Server         ${getOrigin(ports.api)}
  OIDC provider  ${getOrigin(ports.oidc)}
  Metro          ${getOrigin(ports.metro)}
  Android phone  ${reverseCommands}

Test logins
${formatLogins()}
`);
}

async function startStack(): Promise<void> {
  await checkPortsAreFree();
  mkdirSync(settings.dataDirectory, { recursive: true });
  runPythonModule(settings, ['dev.database', 'create']);
  runPythonModule(settings, ['dev.seed']);

  const definitions = [
    defineWeb(settings, [
      '--reload',
      '--reload-dir=config',
      '--reload-dir=watchpost',
    ]),
    defineWorker(settings),
    defineMediaWorker(settings),
    defineBeat(settings),
    defineOidcProvider(settings),
    definePreview(settings, ['dev']),
    {
      args: ['start', `--port=${ports.metro}`, '--no-interactive'],
      command: getNodeBinaryPath('react-native'),
      name: 'metro',
      port: ports.metro,
    },
  ];
  await Promise.all(
    definitions.map((definition) => new Service(definition, listener).start()),
  );
  printSummary();
}

// Each Service kills its process group when this process exits.
for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit());
}

startStack().catch((error: Error) => exitWithError(error.message));
