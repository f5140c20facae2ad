import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';

interface BackgroundProcessOptions {
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  logPath: string;
  /** The output that signals readiness. */
  readyText: string;
}

const START_TIMEOUT_MS = 240_000;

const stopFunctions: (() => Promise<void>)[] = [];

/** Stops every background process and waits for it to exit. */
async function stopBackgroundProcesses(): Promise<void> {
  await Promise.all(stopFunctions.map((stopProcess) => stopProcess()));
}

/** Starts a process that runs until `stopBackgroundProcesses`, and resolves once it prints `readyText`. */
export function startBackgroundProcess(options: BackgroundProcessOptions): Promise<void> {
  const { command, args, cwd, env, logPath, readyText } = options;
  // A separate process group receives exactly one SIGINT. The Firebase CLI skips its cleanup on a second one.
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, detached: true, stdio: 'pipe' });
  const exitEvent = once(child, 'exit');
  stopFunctions.push(async () => {
    if (!child.killed) child.kill('SIGINT');
    await exitEvent;
  });

  fs.mkdirSync(path.dirname(logPath), { recursive: true });
  const log = fs.createWriteStream(logPath);
  return new Promise((resolve, reject) => {
    const rejectStart = (failureText: string) => reject(new Error(`${command} ${failureText}. See ${logPath}`));
    setTimeout(() => rejectStart(`was not ready after ${START_TIMEOUT_MS} ms`), START_TIMEOUT_MS).unref();
    exitEvent.then(([exitCode]) => rejectStart(`exited with code ${exitCode}`), reject);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        log.write(chunk);
        if (chunk.includes(readyText)) resolve();
      });
    }
  });
}

/** Runs a script's `main`, then stops the background processes and exits with its exit code. Ctrl-C does the same. */
export function runScript(main: () => Promise<number>): void {
  const exitProcess = (exitCode: number) => stopBackgroundProcesses().finally(() => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exitProcess(130));
  main().then(exitProcess, (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    return exitProcess(1);
  });
}
