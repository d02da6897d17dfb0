export const createStyles = ({ spacing }) => ({
  container: { gap: spacing.xs, paddingBottom: spacing.xs },
  party: { paddingHorizontal: 0, paddingVertical: spacing.xs },
});
