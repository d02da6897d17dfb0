test('a count of 1 stays Chinese without Intl.PluralRules, as on Hermes', () => {
  delete Intl.PluralRules;
  const { default: i18n } = jest.requireActual('..');
  i18n.addResourceBundle('en', 'example', { total_one: '1 company' });
  i18n.addResourceBundle('zh', 'example', { total_other: '{{count}} 家企业' });

  expect(i18n.t('example:total', { count: 1, lng: 'zh' })).toBe('1 家企业');
});
