export const createStyles = ({ spacing }) => ({
  delivery: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
