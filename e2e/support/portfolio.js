import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import { replaceRows } from './registry';

/** Companies that the dev registry holds only after `registerPortfolio`. */
export const PORTFOLIO = [
  { name: '拉萨云杉精密机械有限公司', creditCode: '91540100MAE2E0500J' },
  { name: '拉萨栖川冷链物流有限公司', creditCode: '91540100MAE2E0501M' },
  {
    name: '西藏岚峰高原特色生物医药产业技术创新与成果转化工程研究中心投资管理股份有限公司',
    creditCode: '91540100MAE2E0502Q',
  },
  { name: '拉萨砚山新材料有限公司', creditCode: '91540100MAE2E0503U' },
  { name: '拉萨禾田智能装备有限公司', creditCode: '91540100MAE2E0504Y' },
  { name: '拉萨汀兰数字科技有限公司', creditCode: '91540100MAE2E05052' },
];

export const createCase = (year, amount = '100000', number = 1) => ({
  case_number: `(${year})浙0108民初${number}号`,
  case_title: `${year}年买卖合同纠纷一审民事判决书`,
  cause: '买卖合同纠纷',
  role: '被告',
  court: '杭州市澜江区人民法院',
  amount,
  judged_on: `${year}-06-01`,
});

const createShareholders = (firstRatio, secondRatio) => [
  { shareholder: '顾远舟', share_ratio: firstRatio },
  { shareholder: '拉萨汀洲创业投资有限公司', share_ratio: secondRatio },
];

const getRecentDate = () => format(subDays(new Date(), 3), 'yyyy-MM-dd');

const createDebtorListing = status => ({
  case_number: '(2026)藏0102执2417号',
  court: '拉萨市城关区人民法院',
  performance_status: status,
  amount: '2380000',
  filed_on: getRecentDate(),
  published_on: getRecentDate(),
});

const CHANGES = [
  {
    company: PORTFOLIO[4],
    dimension: 'dishonest_debtors',
    before: [createDebtorListing('全部未履行')],
    after: [createDebtorListing('已履行')],
  },
  {
    company: PORTFOLIO[3],
    dimension: 'litigation',
    before: [createCase(2025)],
    after: [createCase(2025, '2500000')],
  },
  {
    company: PORTFOLIO[2],
    dimension: 'shareholders',
    before: createShareholders('69', '8'),
    after: createShareholders('69', '15'),
  },
  {
    company: PORTFOLIO[1],
    dimension: 'administrative_penalties',
    before: [],
    after: [
      {
        decision_number: '拉市监处罚〔2025〕318号',
        violation: '未按规定贮存食品',
        amount: '48000',
        decided_on: getRecentDate(),
      },
    ],
  },
  {
    company: PORTFOLIO[0],
    dimension: 'dishonest_debtors',
    before: [],
    after: [createDebtorListing('全部未履行')],
  },
];

export const watchCompanies = (api, companies) =>
  api.post('/watches/batch', {
    data: { companyCodes: companies.map(company => company.creditCode) },
  });

export async function registerPortfolio(control) {
  for (const company of PORTFOLIO) {
    await replaceRows(control, company, 'business_registration', [
      { name: company.name, registration_status: '存续' },
    ]);
  }
}

/** Watches the portfolio, then changes its records, which raises an alert of each kind. */
export async function watchChangingPortfolio({ api, control }) {
  await registerPortfolio(control);
  for (const { company, dimension, before } of CHANGES) {
    await replaceRows(control, company, dimension, before);
  }
  await watchCompanies(api, PORTFOLIO);
  for (const { company, dimension, after } of CHANGES) {
    await replaceRows(control, company, dimension, after);
  }
}
