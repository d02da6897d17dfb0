export { describePeriod } from './utils/periods';
