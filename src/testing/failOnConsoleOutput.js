import { format } from 'node:util';

// These depend on the machine's speed: virtualized lists update on timers, and
// Redux times its development checks.
const TIMING_WARNING_PATTERN = /act\(|StateInvariantMiddleware took/;

const messages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!TIMING_WARNING_PATTERN.test(message)) messages.push(message);
}

Object.assign(console, { error: recordMessage, warn: recordMessage });

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
