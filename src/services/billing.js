export const billing = {
  /** Resolves to the user's entitlement ids. No feature requires a purchase. */
  getEntitlements: async () => [],
};
