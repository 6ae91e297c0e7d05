import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { getServerProgram, SERVER_DIRECTORY, type Environment } from './environment';

interface RunOptions {
  directory: string;
  environment: Environment;
  input?: string;
}

/** Resolves to the standard output. Rejects with the standard error when the exit code is not 0. */
export async function runProgram(file: string, args: string[], options: RunOptions): Promise<string> {
  const result = promisify(execFile)(file, args, {
    cwd: options.directory,
    env: { ...process.env, ...options.environment },
  });
  result.child.stdin?.end(options.input);
  return (await result).stdout;
}

/** Runs a command of the server's virtual environment, such as `['alembic', 'upgrade', 'head']`. */
export function runServerCommand(
  [name, ...args]: [string, ...string[]],
  environment: Environment,
  input?: string,
): Promise<string> {
  return runProgram(getServerProgram(name), args, { directory: SERVER_DIRECTORY, environment, input });
}

export async function migrateDatabase(environment: Environment): Promise<void> {
  await runServerCommand(['alembic', 'upgrade', 'head'], environment);
}

export async function loadSampleData(environment: Environment, manifest: object): Promise<void> {
  await runServerCommand(['python', '-m', 'dev.load_samples'], environment, JSON.stringify(manifest));
}
