export const createStyles = ({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  content: { padding: spacing.lg },
  emptyContent: { flexGrow: 1 },
});
