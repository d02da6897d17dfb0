export const createStyles = ({ spacing }) => ({
  header: { gap: spacing.md, marginBottom: spacing.md },
  summary: { gap: 2, paddingHorizontal: spacing.xs },
  record: { marginBottom: spacing.sm },
});
