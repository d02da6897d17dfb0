export const createStyles = ({ spacing }) => ({
  form: { gap: spacing.md },
  actions: { gap: spacing.sm },
});
