import { api } from '../../../api';
import { useCachedQuery } from '../../../hooks/useCachedQuery';

export const useReferral = referralId =>
  useCachedQuery(api.endpoints.getReferral, { referralId });
