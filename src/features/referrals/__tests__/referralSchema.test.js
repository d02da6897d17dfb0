import { createEmptyValues, referralSchema } from '../utils/referralSchema';
import { REQUEST, VALIDATION_CASES } from './fixtures';

test.each(VALIDATION_CASES)(
  'agrees with the server on $field "$text" (case $#)',
  ({ field, text, count = 1, isValid }) => {
    const values = { ...REQUEST, [field]: text.repeat(count) };
    expect(referralSchema.safeParse(values).success).toBe(isValid);
  },
);

test.each([
  ['amountCny', '1.5亿', '150000000'],
  ['amountCny', '５００万元', '5000000'],
  ['contactPhone', '+86 138-0000-0000', '13800000000'],
  ['contactPhone', '\u202d１３８００００００００\u202c', '13800000000'],
])('normalises %s "%s"', (field, text, expected) => {
  const request = referralSchema.parse({ ...REQUEST, [field]: text });
  expect(request[field]).toBe(expected);
});

test.each([
  ['+8613800000000', '13800000000'],
  ['+85251234567', ''],
  [null, ''],
])('prefills the account phone %s as "%s"', (phone, expected) => {
  expect(createEmptyValues(phone).contactPhone).toBe(expected);
});
