import { UNKNOWN_VALUE } from '../../utils';

const YEAR_FIELD_PATTERN = /(^|_)year$/;

function hasValue(value) {
  return value !== undefined && value !== null && value !== '';
}

/** Formats a payload `value` by the type of `field`, with `useFormatters()`. */
export function formatFieldValue(field, value, formatters) {
  if (!hasValue(value)) return UNKNOWN_VALUE;
  switch (field.type) {
    case 'label':
      return formatters.getLabel(value);
    case 'money':
      return formatters.formatExactMoney(value.amount, value.currency);
    case 'percent':
      return formatters.formatPercent(value);
    case 'date':
      return formatters.formatDate(value);
    case 'integer':
      return YEAR_FIELD_PATTERN.test(field.key)
        ? String(value)
        : formatters.formatCount(value);
    default:
      return String(value);
  }
}

/** Lists the preview's fields and the date, without blanks, title and status. */
export function listPreviewFields(dimension, record, showAllFields) {
  const { dateField, fields, previewFields, statusField, titleField } =
    dimension;
  return fields.filter(
    ({ key }) =>
      (showAllFields || key === dateField || previewFields.includes(key)) &&
      key !== titleField &&
      key !== statusField &&
      hasValue(record.payload[key]),
  );
}

/** Returns the credit code that `fieldKey` links to, unless it is `ownCreditCode`. */
export function getLinkedCreditCode(record, fieldKey, ownCreditCode) {
  const creditCode = record.links[fieldKey];
  return creditCode === ownCreditCode ? undefined : creditCode;
}

/** Returns the reason why `record` is no longer current, or null. */
export function getRemovalReason(record) {
  // Only an explicit reason may be shown as resolved.
  return record.removedAt ? (record.removalReason ?? 'unpublished') : null;
}

/** The status is marked as adverse only on a current risk record against the company. */
export function getStatusTone({ severity, tab }, { companyRole, removedAt }) {
  if (
    tab !== 'risk' ||
    removedAt ||
    ['claimant', 'third_party'].includes(companyRole)
  ) {
    return 'info';
  }
  if (severity === 'high') return 'high';
  return companyRole === 'respondent' ? 'medium' : 'info';
}
