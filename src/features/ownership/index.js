export { ControlCard } from './components/overview/ControlCard';
export { EquityCard } from './components/overview/EquityCard';
