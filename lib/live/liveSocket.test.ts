import { FakeSocket, getLatestSocket, installFakeSocket } from '@/test/fakeSocket';

import {
  createLiveSocket,
  FIRST_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  READY_TIMEOUT_MS,
  UNAUTHENTICATED_CLOSE_CODE,
} from './liveSocket';

function connectSocket() {
  const options = {
    api: { baseUrl: 'https://api.talewick.test', getToken: jest.fn(() => 'first-token') },
    onEvent: jest.fn(),
    onUnauthenticated: jest.fn(),
  };
  const liveSocket = createLiveSocket(options);
  liveSocket.connect();
  return { ...options, liveSocket };
}

/** Closes the newest socket and returns the time until the next one opens. */
function measureRetryDelay(): number {
  const startTime = Date.now();
  getLatestSocket().close(1006);
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  installFakeSocket();
});

afterEach(() => {
  jest.useRealTimers();
  jest.spyOn(Math, 'random').mockRestore();
});

describe('live socket', () => {
  it('sends the token as the first message, not in the URL', () => {
    connectSocket();

    getLatestSocket().acceptConnection();

    expect(getLatestSocket().url).toBe('wss://api.talewick.test/events');
    expect(getLatestSocket().sentMessages).toEqual(['{"token":"first-token"}']);
  });

  it('reconnects with the renewed token and reports ready again', () => {
    const { api, onEvent } = connectSocket();
    getLatestSocket().acceptConnection();
    api.getToken.mockReturnValue('renewed-token');

    measureRetryDelay();
    getLatestSocket().acceptConnection();

    expect(getLatestSocket().sentMessages).toEqual(['{"token":"renewed-token"}']);
    expect(onEvent.mock.calls).toEqual([[{ type: 'ready' }], [{ type: 'ready' }]]);
  });

  it('doubles the delay after each failure, up to the maximum', () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    connectSocket();

    const delays = Array.from({ length: 8 }, measureRetryDelay);

    expect(delays.map((delay) => delay / 1000)).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  });

  it('shortens the delay by a jitter of up to a half', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    connectSocket();

    expect(measureRetryDelay()).toBe(FIRST_RETRY_DELAY_MS / 2);
  });

  it('resets the delay once the server is ready', () => {
    connectSocket();
    Array.from({ length: 5 }, measureRetryDelay);

    getLatestSocket().acceptConnection();

    expect(measureRetryDelay()).toBeLessThanOrEqual(FIRST_RETRY_DELAY_MS);
  });

  it('replaces a socket that never becomes ready', () => {
    connectSocket();

    jest.advanceTimersByTime(READY_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);

    expect(FakeSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('keeps a ready socket open', () => {
    const { liveSocket } = connectSocket();
    getLatestSocket().acceptConnection();

    liveSocket.connect();
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

    expect(FakeSocket.instances.map(({ isClosed }) => isClosed)).toEqual([false]);
  });

  it('cancels a pending retry on disconnect', () => {
    const { liveSocket } = connectSocket();
    getLatestSocket().close(1001);

    liveSocket.disconnect();
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

    expect(FakeSocket.instances).toHaveLength(1);
  });

  it('reports a refused token', () => {
    const { onUnauthenticated } = connectSocket();

    getLatestSocket().close(UNAUTHENTICATED_CLOSE_CODE);

    expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  });

  it('ignores a message that is not JSON', () => {
    const { onEvent } = connectSocket();

    getLatestSocket().onmessage?.({ data: '<html>' });

    expect(onEvent).not.toHaveBeenCalled();
  });
});
