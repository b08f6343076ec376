import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const { env } = process;
const DEFAULT_APP_PORT = 8191;

/** Set E2E_APP_URL or E2E_API_PORT to use an app or a server that is already running. */
export const APP_URL = env.E2E_APP_URL ?? `http://localhost:${DEFAULT_APP_PORT}`;
export const API_PORT = env.E2E_API_PORT ?? '8190';
export const API_URL = `http://127.0.0.1:${API_PORT}`;

function findChromium(): string {
  const directories = (env.PATH ?? '').split(path.delimiter);
  const executable = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executable) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable.');
  return executable;
}

export const CHROMIUM_PATH = env.CHROMIUM_PATH ?? findChromium();

function buildDatabaseUrl(): string {
  const url = new URL(env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = '/hanjan_e2e';
  return url.href;
}

/** Serves the output of `npm run export:preview`. */
const appServer = {
  name: 'app',
  command: `python3 -m http.server ${DEFAULT_APP_PORT} --bind 127.0.0.1 --directory dev/dist 2>/dev/null`,
  url: APP_URL,
};

/** Set E2E_MEMORY to test against the in-memory stand-in server. */
const apiServer = {
  name: 'api',
  command: `poetry -C server run python -m dev serve ${env.E2E_MEMORY ? '--memory' : '--reset'}`,
  url: `${API_URL}/health`,
  env: { PORT: API_PORT, DATABASE_URL: buildDatabaseUrl(), REDIS_KEY_PREFIX: 'hanjan_e2e' },
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

export const WEB_SERVERS: PlaywrightTestConfig['webServer'] = [
  ...(env.E2E_APP_URL ? [] : [appServer]),
  ...(env.E2E_API_PORT ? [] : [apiServer]),
];
