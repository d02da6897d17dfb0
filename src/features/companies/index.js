export { CoverageNote } from './components/records/CoverageNote';
export { DimensionIcon } from './components/records/DimensionIcon';
export { FieldValue } from './components/records/FieldValue';
export { RecordPreview } from './components/records/RecordPreview';
export { getDimensionIcon, getTabIcon } from './dimensionIcons';
export { getCoverageState, getDimensionTone, TABS } from './dimensions';
export { useCompanyNavigation } from './hooks/useCompanyNavigation';
