export { AnalysisFallback } from './components/AnalysisFallback';
export { AnalysisHero } from './components/AnalysisHero';
export { AnalysisSections } from './components/AnalysisSections';
export { useAnalysis } from './hooks/useAnalysis';
