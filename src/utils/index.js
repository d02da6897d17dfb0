export { formatDate, formatDateTime, formatRelativeDateTime } from './dates';
export { formatExactMoney, formatMoney } from './money';
export { formatCount, formatPercent, UNKNOWN_VALUE } from './numbers';
export { containsChinese, countCharacters } from './text';
export { getTradeName } from './tradeName';
export { useFormatters } from './useFormatters';
