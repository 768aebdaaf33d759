import type { ApiClient } from '@/lib/api/client';
import type { LiveEvent } from '@/lib/api/schema.gen';

export const READY_TIMEOUT_MS = 15_000;
export const FIRST_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 60_000;
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

type Options = {
  api: Pick<ApiClient, 'baseUrl' | 'getToken'>;
  /** Receives `ready` after each connection, since events before it were missed. */
  onEvent(event: LiveEvent): void;
  onUnauthenticated(): void;
};

function parseEvent(data: string): LiveEvent | null {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** A connection to GET /events that reopens itself from `connect` until `disconnect`. */
export function createLiveSocket({ api, onEvent, onUnauthenticated }: Options) {
  const url = `${api.baseUrl.replace(/^http/, 'ws')}/events`;
  let socket: WebSocket | null = null;
  /** Awaits `ready` while there is a socket, and otherwise the next attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isEnabled = false;
  let failureCount = 0;

  function openSocket() {
    socket = new WebSocket(url);
    // Read on each attempt, because the token is renewed during a session.
    socket.onopen = () => socket?.send(JSON.stringify({ token: api.getToken() }));
    socket.onmessage = ({ data }) => handleMessage(data);
    socket.onclose = ({ code }) => {
      scheduleRetry();
      if (code === UNAUTHENTICATED_CLOSE_CODE) onUnauthenticated();
    };
    timer = setTimeout(scheduleRetry, READY_TIMEOUT_MS);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function handleMessage(data: string) {
    const event = parseEvent(data);
    if (!event) return;
    if (event.type === 'ready') {
      clearTimeout(timer);
      failureCount = 0;
    }
    onEvent(event);
  }

  function scheduleRetry() {
    closeSocket();
    const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    // Jitter spreads the clients of a restarted instance over time.
    timer = setTimeout(openSocket, (maxDelayMs * (1 + Math.random())) / 2);
  }

  return {
    connect() {
      if (isEnabled) return;
      isEnabled = true;
      failureCount = 0;
      openSocket();
    },
    disconnect() {
      isEnabled = false;
      closeSocket();
    },
  };
}
