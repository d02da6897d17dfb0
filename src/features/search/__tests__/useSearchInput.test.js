import { act, renderHook } from '@testing-library/react-native';

import { useSearchInput } from '../hooks/useSearchInput';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function enterText(result, text, elapsedMs = 0) {
  act(() => result.current.setText(text));
  act(() => jest.advanceTimersByTime(elapsedMs));
}

test.each([
  [399, false],
  [400, true],
])('after %i ms isSettled is %s', (elapsedMs, expected) => {
  const { result } = renderHook(useSearchInput);
  enterText(result, '澜屿', elapsedMs);
  expect(result.current.isSettled).toBe(expected);
});

test('each keystroke restarts the debounce', () => {
  const { result } = renderHook(useSearchInput);
  enterText(result, '澜屿', 300);
  enterText(result, '澜屿精', 300);
  expect(result.current.isSettled).toBe(false);
});

test('submitting skips the debounce', () => {
  const { result } = renderHook(useSearchInput);
  act(() => result.current.submitText('澜屿'));
  expect(result.current).toMatchObject({ query: '澜屿', isSettled: true });
});

test('uncommitted pinyin stays unchanged in the input', () => {
  const { result } = renderHook(useSearchInput);
  enterText(result, 'lan\u2006yu ', 400);
  expect(result.current).toMatchObject({
    text: 'lan\u2006yu ',
    query: 'lanyu',
  });
});

test('a new initial text replaces the input', () => {
  const { result, rerender } = renderHook(useSearchInput, {
    initialProps: '澜屿',
  });
  rerender('青禾');
  expect(result.current).toMatchObject({ text: '青禾', isSettled: true });
});
