export const createStyles = ({ spacing }) => ({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
