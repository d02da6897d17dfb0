export { DimensionHeader } from './components/dimensions/DimensionHeader';
export { CoverageNote } from './components/records/CoverageNote';
export { DimensionIcon } from './components/records/DimensionIcon';
export { FieldValue } from './components/records/FieldValue';
export { RecordPreview } from './components/records/RecordPreview';
export { getDimensionIcon, getTabIcon } from './dimensionIcons';
export {
  findDimension,
  getCoverageState,
  getDimensionTone,
  TABS,
} from './dimensions';
export { useCatalogue } from './hooks/useCatalogue';
export { useCompanyNavigation } from './hooks/useCompanyNavigation';
export { useCompanyProfile } from './hooks/useCompanyProfile';
export { HeadOfficeCard } from './components/profile/HeadOfficeCard';
export { listTabDimensions } from './dimensions';
export { useRefresh } from './hooks/useRefresh';
