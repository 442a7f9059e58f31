import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

import { findFreePort } from '../../../dev/stack/ports';
import { runPythonModule } from '../../../dev/stack/runPythonModule';
import { Service, type ServiceDefinition } from '../../../dev/stack/Service';
import {
  createServerEnvironment,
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
} from '../../../dev/stack/services';
import { ArrangeProcess } from './ArrangeProcess';
import { getPreviewDirectory, getRunDirectory } from './runDirectory';

export interface StackOptions {
  /** Runs a redis-server that the test may kill, as `stack.redis`. */
  hasPrivateRedis?: boolean;
  /** Overrides the server's settings, such as ACCESS_TOKEN_SECONDS. */
  serverEnv?: Record<string, string>;
}

/** The real server processes, on their own ports, database and Redis prefix. */
export class Stack {
  readonly apiUrl: string;
  readonly beat: Service;
  /** The output of every process since the current test began. */
  logLines: string[] = [];
  readonly previewUrl: string;
  readonly web: Service;
  readonly worker: Service;
  private readonly arrangeProcess: ArrangeProcess;
  private readonly emailDirectory: string;
  private readonly privateRedis?: Service;
  private readonly services: Service[] = [];

  private constructor(
    readonly settings: StackSettings,
    private readonly options: StackOptions,
  ) {
    this.apiUrl = getOrigin(settings.ports.api);
    this.previewUrl = `${getOrigin(settings.ports.preview)}/preview/`;
    this.emailDirectory = path.join(settings.dataDirectory, 'email');
    mkdirSync(this.emailDirectory, { recursive: true });

    this.arrangeProcess = new ArrangeProcess({
      ...createServerEnvironment(settings),
      ...options.serverEnv,
    });
    this.web = this.addService(defineWeb(settings));
    this.worker = this.addService(defineWorker(settings));
    this.addService(defineMediaWorker(settings));
    this.beat = this.addService(defineBeat(settings));
    this.addService(defineOidcProvider(settings));
    this.addService(
      definePreview(settings, ['preview', `--outDir=${getPreviewDirectory()}`]),
    );
    if (options.hasPrivateRedis) {
      const { port } = new URL(settings.redisUrl);
      this.privateRedis = this.addService({
        args: ['--bind', '127.0.0.1', '--port', port, '--save', ''],
        command: 'redis-server',
        name: 'redis',
        port: Number(port),
      });
    }
  }

  static async create(options: StackOptions = {}): Promise<Stack> {
    const name = `watchpost_e2e_${randomBytes(4).toString('hex')}`;
    const dataDirectory = path.join(getRunDirectory(), name);
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname = name;
    return new Stack(
      {
        databaseUrl: databaseUrl.href,
        dataDirectory,
        emailUrl: `filemail:///${path.join(dataDirectory, 'email')}`,
        ports: {
          api: await findFreePort(),
          oidc: await findFreePort(),
          preview: await findFreePort(),
        },
        redisPrefix: name,
        redisUrl: options.hasPrivateRedis
          ? `redis://127.0.0.1:${await findFreePort()}/0`
          : REDIS_URL,
      },
      options,
    );
  }

  get redis(): Service {
    if (!this.privateRedis) {
      throw new Error(
        'stack.redis needs test.use({ stackOptions: { hasPrivateRedis: true } }).',
      );
    }
    return this.privateRedis;
  }

  /** Calls a function of test/e2e/arrange, such as `accounts.issue_tokens`. */
  arrange<Result = void>(name: string, args?: object): Promise<Result> {
    return this.arrangeProcess.callFunction<Result>(name, args);
  }

  /** The raw text of each email sent during the current test. */
  getEmails(): string[] {
    return readdirSync(this.emailDirectory)
      .flatMap((fileName) =>
        readFileSync(path.join(this.emailDirectory, fileName), 'utf8').split(
          `${'-'.repeat(79)}\n`,
        ),
      )
      .filter((email) => email.trim() !== '');
  }

  /** Empties the database and the mailbox, and starts whatever a test killed. */
  async reset(): Promise<void> {
    // A worker transaction that inserts a row meanwhile fails the deletion.
    await expect(() => this.arrange('database.delete_all_rows')).toPass({
      timeout: 10_000,
    });
    rmSync(this.emailDirectory, { recursive: true });
    mkdirSync(this.emailDirectory);
    await this.startServices();
    this.logLines = [];
  }

  /** `parameters` fill the `%s` placeholders in `sql`. */
  runQuery<Row = Record<string, unknown>>(
    sql: string,
    parameters: unknown[] = [],
  ): Promise<Row[]> {
    return this.arrange<Row[]>('database.run_query', { parameters, sql });
  }

  /** Loads the development data of dev/seed/features/<name>.py. */
  seedFeature(name: string): Promise<void> {
    return this.arrange('database.seed_feature', { name });
  }

  async start(): Promise<void> {
    await this.privateRedis?.start();
    runPythonModule(this.settings, ['dev.database', 'create']);
    await Promise.all([
      this.arrange('database.apply_migrations'),
      this.startServices(),
    ]);
  }

  async stop(): Promise<void> {
    this.arrangeProcess.stop();
    await Promise.all(this.services.map((service) => service.kill()));
    runPythonModule(this.settings, ['dev.database', 'drop']);
  }

  private addService(definition: ServiceDefinition): Service {
    const service = new Service(
      {
        ...definition,
        env: {
          ...definition.env,
          LOG_LEVEL: 'INFO',
          ...this.options.serverEnv,
        },
      },
      { onOutput: (name, line) => this.logLines.push(`${name} | ${line}`) },
    );
    this.services.push(service);
    return service;
  }

  private async startServices(): Promise<void> {
    await Promise.all(this.services.map((service) => service.start()));
  }
}
