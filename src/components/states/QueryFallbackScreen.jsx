import { Screen } from '../layout/Screen';
import { QueryFallback } from './QueryFallback';

/** A screen with `header` and a QueryFallback, which takes the other props. */
export function QueryFallbackScreen({ header, ...fallbackProps }) {
  return (
    <Screen scroll header={header}>
      <QueryFallback {...fallbackProps} />
    </Screen>
  );
}
