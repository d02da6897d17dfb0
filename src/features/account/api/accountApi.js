import { api } from '../../../api';

export const accountApi = api.enhanceEndpoints({
  endpoints: {
    // The generated tag would refetch the deleted account, which is a 401.
    deleteAccount: {
      invalidatesTags: [],
      extraOptions: { revokesToken: true },
    },
    // A response holds all settings. After a failure, the change may still have applied.
    updateNotificationSettings: {
      invalidatesTags: (result, error) => (error ? ['monitoring'] : []),
    },
  },
});
