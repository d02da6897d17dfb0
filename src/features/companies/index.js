export { CompanyFallback } from './components/CompanyFallback';
export { DimensionHeader } from './components/dimensions/DimensionHeader';
export { DimensionList } from './components/dimensions/DimensionList';
export { HeadOfficeCard } from './components/HeadOfficeCard';
export { CoverageNote } from './components/records/CoverageNote';
export { RecordPreview } from './components/records/RecordPreview';
export { SourceLine } from './components/records/SourceLine';
export { getDimensionIcon, getTabIcon } from './dimensionIcons';
export {
  COVERAGE_LABEL_KEYS,
  findDimension,
  getDimensionTone,
  listTabDimensions,
  TABS,
} from './dimensions';
export { useCatalogue } from './hooks/useCatalogue';
export { useCompany } from './hooks/useCompany';
export { useCompanyNavigation } from './hooks/useCompanyNavigation';
export { useCompanyProfile } from './hooks/useCompanyProfile';
export {
  useRecentCompanies,
  useRecordCompanyView,
} from './hooks/useRecentCompanies';
export { findPerson } from './persons';
