export const fakeBilling = {
  getEntitlements: async () => ['dev-fake-entitlement'],
};
