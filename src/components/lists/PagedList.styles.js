export const createStyles = ({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  emptyContent: { flexGrow: 1 },
});
