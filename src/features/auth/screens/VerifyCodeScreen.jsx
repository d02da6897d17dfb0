import { Screen } from '../../../components';

export function VerifyCodeScreen() {
  return <Screen />;
}
