import { useContext } from 'react';

import { ServicesContext } from '../services/ServicesContext';

/** Returns the `services` prop that the entry point passed to `App`. */
export function useServices() {
  return useContext(ServicesContext);
}
