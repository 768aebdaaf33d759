import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference: the headless shell needs the least processor time. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8180);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8181);

/** Setting either URL selects a process that is already running instead of starting one. */
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;

export const DATABASE_URL =
  process.env.E2E_DATABASE_URL ??
  `postgres://postgres:postgres@127.0.0.1:5432/talewick_e2e_${API_PORT}`;

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}
