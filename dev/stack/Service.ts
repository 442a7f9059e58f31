import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './paths';
import { isPortListening } from './ports';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface ServiceDefinition {
  args: string[];
  command: string;
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  name: string;
  /** `start` waits until this port accepts connections. */
  port?: number;
}

export interface ServiceListener {
  onOutput(name: string, line: string): void;
  onUnexpectedExit?(name: string): void;
}

/** A long-running process, in its own group so that `kill` ends its children. */
export class Service {
  private child: ChildProcess | null = null;
  private recentLines: string[] = [];

  constructor(
    private readonly definition: ServiceDefinition,
    private readonly listener: ServiceListener,
  ) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Sends SIGKILL, like a crash, and waits for the exit. */
  async kill(): Promise<void> {
    const { child } = this;
    this.child = null;
    if (child?.pid) {
      process.kill(-child.pid, 'SIGKILL');
      await once(child, 'exit');
    }
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }

  /** Does nothing if the process is running. */
  async start(): Promise<void> {
    if (this.child) {
      return;
    }
    const { args, command, cwd = ROOT_DIRECTORY, env, name } = this.definition;
    const child = spawn(command, args, {
      cwd,
      detached: true,
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    await once(child, 'spawn');
    this.child = child;

    // A detached group would otherwise outlive a parent that crashes.
    const killOnParentExit = (): void => void this.kill();
    process.once('exit', killOnParentExit);
    child.once('exit', () => {
      process.off('exit', killOnParentExit);
      if (this.child === child) {
        this.child = null;
        this.listener.onUnexpectedExit?.(name);
      }
    });
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        this.recentLines = [...this.recentLines.slice(-29), line];
        this.listener.onOutput(name, line);
      });
    }
    await this.waitForPort();
  }

  private async waitForPort(): Promise<void> {
    const { name, port } = this.definition;
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (port !== undefined && !(await isPortListening(port))) {
      if (!this.child || Date.now() > deadline) {
        throw new Error(
          `Service "${name}" did not listen on port ${port}:\n${this.recentLines.join('\n')}`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
