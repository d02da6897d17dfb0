import { registerCompany, replaceRows } from './registry';

const COMPANY_INDEX = 300;
const RECORD_COUNT = 1234;

const createRows = createRow =>
  Array.from({ length: RECORD_COUNT }, (_, index) => createRow(index + 1));

/** Registers a company with 1,234 litigation cases and as many shareholders. */
export async function registerLargeCompany(control) {
  const company = await registerCompany(control, COMPANY_INDEX);
  const cases = createRows(number => ({
    case_number: `(2026)藏0102民初${number}号`,
    case_title: `${company.name}买卖合同纠纷一审民事判决书`,
    role: '被告',
    amount: '123456789012.34',
  }));
  const shareholders = createRows(number => ({
    shareholder: `拉萨样例员工持股${number}号合伙企业（有限合伙）`,
    share_ratio: '0.081',
  }));
  await replaceRows(control, company, 'litigation', cases);
  await replaceRows(control, company, 'shareholders', shareholders);
  return company;
}
