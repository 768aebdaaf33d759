import { waitFor } from '@testing-library/react-native';

import type { LiveEvent } from '@/lib/api/schema.gen';

/** Stands in for WebSocket. It stays in its connecting state until a test acts as the server. */
export class FakeSocket {
  static instances: FakeSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  sentMessages: string[] = [];
  isClosed = false;

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  send(message: string) {
    this.sentMessages.push(message);
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  acceptConnection() {
    this.onopen?.();
    this.deliverEvent({ type: 'ready' });
  }

  deliverEvent(event: LiveEvent) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}

export function installFakeSocket() {
  FakeSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
}

export function getLatestSocket(): FakeSocket {
  const socket = FakeSocket.instances.at(-1);
  if (!socket) throw new Error('No socket has been opened');
  return socket;
}

/** Waits first if the app has closed a socket that was not accepted in time, and not yet reconnected. */
export function runOnOpenSocket(action: (socket: FakeSocket) => void) {
  return waitFor(() => {
    const socket = getLatestSocket();
    if (socket.isClosed) throw new Error('The latest socket is closed');
    action(socket);
  });
}

export function acceptSocket() {
  return runOnOpenSocket((socket) => socket.acceptConnection());
}
