export const fakePush = {
  register: async () => ({
    status: 'granted',
    platform: 'android',
    token: 'dev-fake-push-token',
  }),
};
