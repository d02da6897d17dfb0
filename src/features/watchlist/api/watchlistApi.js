import { api } from '../../../api';

export const watchlistApi = api.enhanceEndpoints({
  // Matching is a POST that changes nothing.
  endpoints: { matchCompanies: { invalidatesTags: [] } },
});
