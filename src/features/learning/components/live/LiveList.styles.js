export const createStyles = ({ spacing }) => ({
  content: { padding: spacing.lg, paddingTop: spacing.xs },
  notice: { marginTop: spacing.sm },
  item: { gap: spacing.xs, paddingTop: spacing.sm },
});
