import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PYTHON_PATH } from '../../../dev/stack/paths';

/** The Python process that runs the functions in test/e2e/arrange. */
export class ArrangeProcess {
  private readonly child;
  private readonly responseLines;

  constructor(env: NodeJS.ProcessEnv) {
    this.child = spawn(PYTHON_PATH, ['-m', 'arrange'], {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, ...env, LOG_LEVEL: 'ERROR' },
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    this.responseLines = createInterface({ input: this.child.stdout })[
      Symbol.asyncIterator
    ]();
  }

  /** `name` is `<module>.<function>`; `args` are its keyword arguments. */
  async callFunction<Result = void>(
    name: string,
    args: object = {},
  ): Promise<Result> {
    this.child.stdin.write(
      `${JSON.stringify({ arguments: args, function: name })}\n`,
    );
    const { done, value } = await this.responseLines.next();
    if (done) {
      throw new Error(`The arrange process exited during ${name}.`);
    }
    const { error, result } = JSON.parse(value);
    if (error) {
      throw new Error(`${name} failed:\n${error}`);
    }
    return result;
  }

  stop(): void {
    this.child.kill();
  }
}
