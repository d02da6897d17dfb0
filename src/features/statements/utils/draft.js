/**
 * A draft is the table as the user sees it: `{period, unit, currency,
 * isUnitConfirmed, rows}`. `rows` maps an account code to `{value, priorValue,
 * confirmed}`, whose amounts are the typed text, in multiples of `unit`.
 */
import {
  convertAmountText,
  formatAmountText,
  parseAmount,
} from '../../../utils/amountText';

export const AMOUNT_FIELDS = ['value', 'priorValue'];
export const BLANK_ROW = { value: '', priorValue: '', confirmed: false };

// The operands of the five main ratios.
const STARTER_CODES = [
  'accounts_receivable',
  'current_assets',
  'total_assets',
  'current_liabilities',
  'total_liabilities',
  'total_equity',
  'revenue',
  'cost_of_sales',
  'net_profit',
];

export const getDraftKey = statementId => `statementDraft/${statementId}`;

export const findLineItem = (statement, code) =>
  statement.lineItems.find(item => item.code === code);

const hasAssumedUnit = item => item.reasons.includes('assumed_unit');

const mapRows = (draft, mapRow) =>
  Object.fromEntries(
    Object.entries(draft.rows).map(([code, row]) => [code, mapRow(row, code)]),
  );

export function createDraft({ period, unit, currency, lineItems }) {
  const entries =
    lineItems.length === 0
      ? STARTER_CODES.map(code => [code, BLANK_ROW])
      : lineItems.map(({ code, value, priorValue, confirmed }) => [
          code,
          {
            value: formatAmountText(value, unit),
            priorValue: formatAmountText(priorValue, unit),
            confirmed,
          },
        ]);
  return {
    period,
    unit,
    currency,
    isUnitConfirmed: !lineItems.some(
      item => item.needsConfirmation && hasAssumedUnit(item),
    ),
    rows: Object.fromEntries(entries),
  };
}

export function updateRow(draft, code, changes) {
  return {
    ...draft,
    rows: { ...draft.rows, [code]: { ...draft.rows[code], ...changes } },
  };
}

export function removeRow(draft, code) {
  const rows = { ...draft.rows };
  delete rows[code];
  return { ...draft, rows };
}

/** Whether the item comes from a file that states its unit while another file does not. */
export function hasFixedUnit(statement, code) {
  const item = findLineItem(statement, code);
  return (
    Boolean(item?.sourceText) &&
    !hasAssumedUnit(item) &&
    statement.lineItems.some(hasAssumedUnit)
  );
}

/**
 * Declares that the figures are printed in `unit`: their digits stay, so their
 * amounts change. It confirms the items whose only doubt was the unit.
 */
export function declareUnit(draft, statement, unit) {
  const rows = mapRows(draft, (row, code) => {
    const item = findLineItem(statement, code);
    const targetUnit = hasFixedUnit(statement, code) ? unit : draft.unit;
    return {
      value: convertAmountText(row.value, draft.unit, targetUnit),
      priorValue: convertAmountText(row.priorValue, draft.unit, targetUnit),
      confirmed:
        row.confirmed || (item?.reasons.length === 1 && hasAssumedUnit(item)),
    };
  });
  return { ...draft, unit, isUnitConfirmed: true, rows };
}

export function listUnconfirmedCodes(draft, statement) {
  return statement.lineItems
    .filter(
      ({ code, needsConfirmation }) =>
        needsConfirmation && draft.rows[code]?.confirmed === false,
    )
    .map(({ code }) => code);
}

function listInvalidCodes({ rows, unit }) {
  return Object.keys(rows).filter(code =>
    AMOUNT_FIELDS.some(field => parseAmount(rows[code][field], unit).error),
  );
}

/** Builds the body of `updateStatement` from a valid draft. Blank rows are omitted. */
export function createUpdate({ period, unit, currency, rows }) {
  const lineItems = Object.entries(rows)
    .map(([code, row]) => ({
      code,
      value: parseAmount(row.value, unit).amount,
      priorValue: parseAmount(row.priorValue, unit).amount,
      confirmed: row.confirmed,
    }))
    .filter(item => item.value !== null || item.priorValue !== null);
  return { period, unit, currency, lineItems };
}

/** Returns the first reason that prevents the analysis, as `{key, count?}`, or null. */
export function findBlocker(draft, statement) {
  if (!draft.isUnitConfirmed) return { key: 'unit' };
  const unconfirmedCount = listUnconfirmedCodes(draft, statement).length;
  if (unconfirmedCount > 0)
    return { key: 'unconfirmed', count: unconfirmedCount };
  const invalidCount = listInvalidCodes(draft).length;
  if (invalidCount > 0) return { key: 'invalid', count: invalidCount };
  if (createUpdate(draft).lineItems.every(({ value }) => value === null))
    return { key: 'empty' };
  return draft.period === null ? { key: 'period' } : null;
}
