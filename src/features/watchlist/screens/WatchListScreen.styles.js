export const createStyles = ({ spacing }) => ({
  control: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  content: { padding: spacing.lg, paddingTop: spacing.md },
});
