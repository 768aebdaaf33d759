/** `npm run dev`: starts the dev server, then Expo. When either stops, so does the other. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_PATH = path.resolve('build', 'talewick-dev');
const READINESS_POLL_MS = 250;

const httpAddress = process.env.HTTP_ADDRESS ?? ':8080';
const apiPort = httpAddress.split(':').at(-1);
const children: ChildProcess[] = [];

function buildServer() {
  console.log('Building the server. The first build takes a few minutes.');
  const build = spawnSync('go', ['-C', 'server', 'build', '-o', SERVER_PATH, './dev'], {
    stdio: 'inherit',
  });
  if (build.error)
    console.error('Go is not on PATH: install it from https://go.dev/dl/ and run this again.');
  if (build.status !== 0) process.exit(1);
}

function stopAll(exitCode: number): never {
  children.forEach((child) => child.kill());
  process.exit(exitCode);
}

function startProcess(
  command: string,
  args: string[],
  variables: Record<string, string | undefined>,
) {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...variables } });
  child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
  children.push(child);
}

async function waitUntilServerIsReady() {
  for (;;) {
    await sleep(READINESS_POLL_MS);
    const response = await fetch(`http://127.0.0.1:${apiPort}/readyz`).catch(() => null);
    if (response?.ok) return;
  }
}

process.on('SIGINT', () => stopAll(0)).on('SIGTERM', () => stopAll(0));

buildServer();
// Request logs would bury the sign-in codes that the server prints.
startProcess(SERVER_PATH, [], {
  HTTP_ADDRESS: httpAddress,
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
});
await waitUntilServerIsReady();

const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
startProcess(process.execPath, [expoPath, 'start', 'dev', ...process.argv.slice(2)], {
  EXPO_PUBLIC_API_PORT: apiPort,
});
