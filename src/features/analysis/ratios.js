import { BigNumber } from 'bignumber.js';

// Quotients are truncated, as on the server, so that display rounds only once.
const Decimal = BigNumber.clone({
  DECIMAL_PLACES: 8,
  ROUNDING_MODE: BigNumber.ROUND_DOWN,
});
const MONTHS_PER_YEAR = 12;
const BALANCE_TOLERANCE = '0.01';

// `numerator` is an account code, followed by the codes subtracted from it.
// `isFlowOverBalance` averages the denominator and annualizes the numerator.
const CORE_RATIOS = {
  current_ratio: {
    numerator: ['current_assets'],
    denominator: 'current_liabilities',
  },
  debt_ratio: { numerator: ['total_liabilities'], denominator: 'total_assets' },
  roe: {
    numerator: ['net_profit'],
    denominator: 'total_equity',
    isFlowOverBalance: true,
    negativeDenominatorReason: 'negative_equity',
  },
  gross_margin: {
    numerator: ['revenue', 'cost_of_sales'],
    denominator: 'revenue',
  },
  receivable_turnover: {
    numerator: ['revenue'],
    denominator: 'accounts_receivable',
    isFlowOverBalance: true,
  },
};

export const isCoreRatio = ({ key }) => key in CORE_RATIOS;

/** Returns `field` of the item with `code` as a BigNumber, or null when it is missing. */
export function getAmount(items, code, field = 'value') {
  const amount = items.find(item => item.code === code)?.[field] ?? null;
  return amount === null ? null : new Decimal(amount);
}

const subtractAmounts = amounts =>
  amounts.reduce((difference, amount) => difference.minus(amount));

const createUnavailableResult = unavailableReason => ({
  value: null,
  unavailableReason,
  notes: [],
});

/** Computes the core ratio `key` from `items`, whose flows cover `monthCount` months. */
export function computeRatio(key, { items, monthCount }) {
  const definition = CORE_RATIOS[key];
  const { isFlowOverBalance, negativeDenominatorReason } = definition;
  const terms = definition.numerator.map(code => getAmount(items, code));
  const closing = getAmount(items, definition.denominator);
  if (closing === null || terms.includes(null)) {
    return createUnavailableResult('missing');
  }

  const opening = isFlowOverBalance
    ? getAmount(items, definition.denominator, 'priorValue')
    : null;
  const balances = opening === null ? [closing] : [opening, closing];
  if (negativeDenominatorReason && Decimal.min(...balances).isLessThan(0)) {
    return createUnavailableResult(negativeDenominatorReason);
  }
  const balanceSum = Decimal.sum(...balances);
  if (balanceSum.isZero()) return createUnavailableResult('zero_denominator');

  const flowMonthCount = isFlowOverBalance ? monthCount : MONTHS_PER_YEAR;
  // A single division keeps averaging and annualizing exact.
  const value = subtractAmounts(terms)
    .times(MONTHS_PER_YEAR * balances.length)
    .dividedBy(balanceSum.times(flowMonthCount));
  return {
    value: value.toFixed(),
    unavailableReason: null,
    notes: [
      isFlowOverBalance && opening === null && 'closing_balance',
      flowMonthCount !== MONTHS_PER_YEAR && 'annualized',
    ].filter(Boolean),
  };
}

/** Checks that liabilities plus equity are within 1% of total assets. */
export function checkBalance(items) {
  const totals = ['total_assets', 'total_liabilities', 'total_equity'].map(
    code => getAmount(items, code),
  );
  if (totals.includes(null)) return { state: 'unknown', difference: null };

  const difference = subtractAmounts(totals);
  const tolerance = totals[0].abs().times(BALANCE_TOLERANCE);
  return {
    state: difference.abs().isGreaterThan(tolerance)
      ? 'unbalanced'
      : 'balanced',
    difference: difference.toFixed(),
  };
}

/** Returns `analysis` with its core ratios and balance check computed from its items. */
export function computeCoreResults(analysis) {
  return {
    ...analysis,
    balanceCheck: checkBalance(analysis.items),
    ratios: analysis.ratios.map(ratio =>
      isCoreRatio(ratio)
        ? { ...ratio, ...computeRatio(ratio.key, analysis) }
        : ratio,
    ),
  };
}
