export const createStyles = ({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  content: { padding: spacing.lg },
});
