import { useState } from 'react';

import { EMPTY_FILTER } from '../filters';

/**
 * Returns `[filter, setFilter]`. New route `params` with a `companyCode`
 * replace the whole filter, since other criteria could hide that company's alerts.
 */
export function useAlertFilter(params) {
  const [state, setState] = useState({ filter: EMPTY_FILTER });

  if (params?.companyCode && params !== state.params) {
    const filter = { ...EMPTY_FILTER, companyCode: params.companyCode };
    setState({ filter, params });
  }

  return [state.filter, filter => setState({ filter, params })];
}
