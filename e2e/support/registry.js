// The alphabet of GB 32100-2015, whose position weights are 3^index mod 31.
const CODE_ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';
const MODULUS = CODE_ALPHABET.length;

function appendCheckCharacter(prefix) {
  const sum = Array.from(prefix).reduce(
    (total, character, index) =>
      total + CODE_ALPHABET.indexOf(character) * (3 ** index % MODULUS),
    0,
  );
  return prefix + CODE_ALPHABET[(MODULUS - (sum % MODULUS)) % MODULUS];
}

/** Replaces the company's rows in the dev registry and imports them. */
export function replaceRows(control, { creditCode }, dimension, rows) {
  return control.put(`/dev/registry/${creditCode}/${dimension}`, {
    data: { rows },
  });
}

/** Adds a company to the dev registry. `index`, below 1,000, identifies it. */
export async function registerCompany(control, index) {
  const number = String(index).padStart(3, '0');
  const company = {
    name: `拉萨样例${number}号实业有限公司`,
    creditCode: appendCheckCharacter(`91540100MAE2E0${number}`),
  };
  await replaceRows(control, company, 'business_registration', [
    { name: company.name, registration_status: '存续' },
  ]);
  return company;
}
