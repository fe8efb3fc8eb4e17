import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { DEV_AUTH_SECRET, DEV_MAIL_FROM } from './createDevServer';

export interface ServerProcess {
  /** The lines of stdout and stderr so far. */
  outputLines: string[];
  /** Returns the first match in any output line; throws if the process exits without one. */
  waitForOutput(pattern: RegExp): Promise<string>;
  waitForUrl(): Promise<string>;
  waitForExitCode(): Promise<number | null>;
  /** Sends `signal` and returns the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const POLL_INTERVAL_MS = 20;

/** Returns the variables that server/index.ts requires, for the given services. */
export function createServerEnvironment(services: {
  databaseUrl: string;
  smtpUrl: string;
}): Record<string, string> {
  return {
    DATABASE_URL: services.databaseUrl,
    SMTP_URL: services.smtpUrl,
    MAIL_FROM: DEV_MAIL_FROM,
    AUTH_SECRET: DEV_AUTH_SECRET,
  };
}

/** Runs the entry point `entryPath` in a child process, on a free loopback port. */
export function spawnServer(entryPath: string, environment: Record<string, string>): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const outputLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => outputLines.push(line));
  }
  let isClosed = false;
  const exitCode = once(child, 'close').then(() => {
    isClosed = true;
    return child.exitCode;
  });

  async function waitForOutput(pattern: RegExp): Promise<string> {
    const output = outputLines.join('\n');
    const match = pattern.exec(output);
    if (match) return match[0];
    if (isClosed) throw new Error(`${entryPath} exited before printing ${pattern}:\n${output}`);
    await setTimeout(POLL_INTERVAL_MS);
    return waitForOutput(pattern);
  }

  return {
    outputLines,
    waitForOutput,
    waitForUrl: () => waitForOutput(/(?<=listening at )http:[/\d.:]+/),
    waitForExitCode: () => exitCode,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
