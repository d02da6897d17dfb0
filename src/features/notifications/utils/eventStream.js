const INVALID_TOKEN_CLOSE_CODE = 4401;
// The server sends a heartbeat every 25 s.
const IDLE_TIMEOUT_MS = 60_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The jitter spreads the reconnects that follow a server restart. */
function getRetryDelay(failureCount) {
  const delay = MIN_RETRY_DELAY_MS * 2 ** failureCount;
  return Math.min(delay, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket from `createSocket` connected until the server refuses
 * `accessToken`. Returns the function that stops it.
 */
export function startEventStream({
  createSocket,
  accessToken,
  onCounters,
  onInvalidToken,
}) {
  let socket;
  let timer;
  let failureCount = 0;

  function replaceTimer(callback, delay) {
    clearTimeout(timer);
    timer = setTimeout(callback, delay);
  }

  function disconnect() {
    clearTimeout(timer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function scheduleReconnect() {
    disconnect();
    replaceTimer(connect, getRetryDelay(failureCount));
    failureCount += 1;
  }

  function connect() {
    socket = createSocket();
    replaceTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      replaceTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      onCounters(JSON.parse(data).counters);
    };
    socket.onclose = ({ code }) => {
      if (code === INVALID_TOKEN_CLOSE_CODE) {
        disconnect();
        onInvalidToken();
      } else {
        scheduleReconnect();
      }
    };
  }

  connect();
  return disconnect;
}
