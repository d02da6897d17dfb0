import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../../hooks/useServices';
import { createPushAction } from '../utils/pushRoutes';

/** Opens the screen of a tapped push. A tap before the mount opens it on mount. */
export function usePushNavigation() {
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(
    () =>
      push.subscribeToTaps(data => {
        const action = createPushAction(data);
        if (action) navigation.dispatch(action);
      }),
    [navigation, push],
  );
}
