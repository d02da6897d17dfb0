import { getLocales } from 'expo-localization';

import i18n, { getErrorMessage, getLabel, resolveLanguage } from '..';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
}));

describe('resolveLanguage', () => {
  test.each([
    ['system', ['zh'], 'zh'],
    ['system', ['ja', 'zh', 'en'], 'zh'],
    ['system', ['fr'], 'en'],
    ['en', ['zh'], 'en'],
  ])(
    'maps %s with device languages %j to %s',
    (preference, codes, expected) => {
      getLocales.mockReturnValueOnce(
        codes.map(languageCode => ({ languageCode })),
      );
      expect(resolveLanguage(preference)).toBe(expected);
    },
  );
});

describe('getErrorMessage', () => {
  test.each([
    [{ status: 429, code: 'daily_limit_reached' }, 'Daily limit reached'],
    [{ status: 429, code: 'unlisted' }, /^Too many requests/],
    [{ status: 503, code: 'unlisted' }, /^Diligo is unavailable/],
    [{ status: null, code: 'network_error' }, /^Can't reach Diligo/],
    [{ status: null, code: 'timeout' }, /taking too long/],
    [{ status: 418, code: 'unlisted' }, /^Something went wrong/],
    [new TypeError('not an API error'), /^Something went wrong/],
  ])('maps %j to %s', (error, expected) => {
    expect(getErrorMessage(error)).toMatch(expected);
  });

  test("prefers the feature's text to the common text", () => {
    i18n.addResourceBundle('en', 'example', { errors: { timeout: 'Slow' } });
    expect(getErrorMessage({ status: null, code: 'timeout' }, 'example')).toBe(
      'Slow',
    );
  });
});

test('getLabel picks the requested language', () => {
  expect(getLabel({ en: 'Zhejiang', zh: '浙江' }, 'zh')).toBe('浙江');
});
