export const createStyles = ({ spacing }) => ({
  skippedParties: { gap: spacing.md },
  method: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
