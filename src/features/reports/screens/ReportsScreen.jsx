import { Screen } from '../../../components';

export function ReportsScreen() {
  return <Screen />;
}
