export const createStyles = ({ spacing }) => ({
  button: { paddingHorizontal: spacing.xs },
});
