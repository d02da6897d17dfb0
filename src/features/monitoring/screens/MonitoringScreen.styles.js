export const createStyles = ({ spacing }) => ({
  notice: { marginTop: spacing.sm },
  emptyState: { marginTop: spacing.xl * 4 },
});
