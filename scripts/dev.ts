/** Starts the API and then Expo on the dev entry. Ctrl-C, or the exit of either, stops both. */
import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

const { values: options } = parseArgs({
  options: {
    memory: { type: 'boolean' },
    reset: { type: 'boolean' },
    'no-app': { type: 'boolean' },
  },
});
const apiPort = process.env.PORT ?? '8000';
const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill('SIGTERM'));
}

function startChild(
  command: string,
  commandArguments: string[],
  variables: Record<string, string>,
): ChildProcess {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...variables },
  });
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
  return child;
}

function startServer(): ChildProcess {
  const flags = [...(options.memory ? ['--memory'] : []), ...(options.reset ? ['--reset'] : [])];
  // A phone reaches the API over the local network, as it does Expo.
  const host = process.env.HOST ?? (options['no-app'] ? '127.0.0.1' : '0.0.0.0');
  return startChild('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', 'serve', ...flags], {
    HOST: host,
  });
}

function startApp(): void {
  console.log('App in a browser: http://localhost:8081');
  startChild(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', '8081'],
    {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_PORT: apiPort,
    },
  );
}

/** Resolves to false if the server exits first. */
async function waitUntilHealthy(server: ChildProcess): Promise<boolean> {
  while (server.exitCode === null && !server.killed) {
    const response = await fetch(`http://127.0.0.1:${apiPort}/health`).catch(() => null);
    if (response?.ok) return true;
    await sleep(300);
  }
  return false;
}

async function main(): Promise<void> {
  if (!existsSync('server/.venv')) {
    console.error("The server's packages are not installed. Run: poetry -C server install");
    process.exit(1);
  }
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  const server = startServer();
  if (!options['no-app'] && (await waitUntilHealthy(server))) startApp();
}

void main();
