import * as en from '../locales/en';
import * as zh from '../locales/zh';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

// Chinese has only the `other` plural category.
function getKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .filter(key => !key.endsWith('_one'))
    .sort();
}

test('both languages have the same namespaces', () => {
  expect(Object.keys(zh).sort()).toEqual(Object.keys(en).sort());
});

test.each(Object.entries(en))(
  '%s has the same keys in both languages',
  (namespace, messages) => {
    const chineseMessages = new Map(Object.entries(zh)).get(namespace);
    expect(getKeys(chineseMessages)).toEqual(getKeys(messages));
  },
);
