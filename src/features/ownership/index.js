export { ControlCard } from './components/overview/ControlCard';
export { EquityCard } from './components/overview/EquityCard';
export { OwnershipOverview } from './components/overview/OwnershipOverview';
export { useOpenParty } from './hooks/useOpenParty';
