export const createStyles = ({ spacing }) => ({
  header: { gap: spacing.xs },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  item: { marginBottom: spacing.sm },
  toggles: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
