import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './sendRequest';

/** The API slice into which `generated/endpoints.js` injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
