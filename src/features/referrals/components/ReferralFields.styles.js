export const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.lg, marginTop: spacing.xs },
  searchButton: { marginRight: -spacing.md },
});
