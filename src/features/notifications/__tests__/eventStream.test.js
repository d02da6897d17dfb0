import { startEventStream } from '../utils/eventStream';

function startStream() {
  const sockets = [];
  const onInvalidToken = jest.fn();
  const stop = startEventStream({
    createSocket: () => {
      sockets.push({ send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
    accessToken: 'token',
    onCounters: jest.fn(),
    onInvalidToken,
  });

  /** Drops the connection and returns the fake time until the next one. */
  function dropConnection() {
    const startTime = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  }

  return { sockets, onInvalidToken, stop, dropConnection };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('doubles the reconnect delay up to 30 s', () => {
  const { dropConnection } = startStream();

  expect(Array.from({ length: 7 }, dropConnection)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('resets the reconnect delay after a message', () => {
  const { sockets, dropConnection } = startStream();
  dropConnection();

  sockets.at(-1).onmessage({ data: '{"counters": {}}' });

  expect(dropConnection()).toBe(1000);
});

test('replaces a connection without heartbeats', () => {
  const { sockets } = startStream();

  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('does not reconnect with a refused token', () => {
  const { sockets, onInvalidToken } = startStream();

  sockets[0].onclose({ code: 4401 });

  expect(onInvalidToken).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('cancels a pending reconnect when stopped', () => {
  const { sockets, stop } = startStream();
  sockets[0].onclose({ code: 1006 });

  stop();

  expect(jest.getTimerCount()).toBe(0);
});
