import { createURL } from 'expo-linking';

declare global {
  /** Set by the end-to-end tests, so that one exported preview works with a server on any port. */
  var TEST_API_URL: string | undefined;
}

/** The dev server runs beside Metro, and the app's own links name the host that Metro was reached by. */
function getDevServerUrl(): string {
  const { hostname } = new URL(createURL('/'));
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
}

export const apiUrl =
  globalThis.TEST_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? getDevServerUrl();
