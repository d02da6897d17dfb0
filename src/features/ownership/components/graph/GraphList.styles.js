export const createStyles = ({ spacing }) => ({
  header: { gap: spacing.xs },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  item: { marginBottom: spacing.sm },
  toggles: {
    gap: spacing.xs,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.sm,
  },
});
