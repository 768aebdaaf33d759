declare global {
  /** Set by the end-to-end tests, so that one exported preview works with a server on any port. */
  var TEST_API_URL: string | undefined;
}

/** `npm run dev` sets EXPO_PUBLIC_API_URL to this computer's address on the local network. */
export const apiUrl =
  globalThis.TEST_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080';
