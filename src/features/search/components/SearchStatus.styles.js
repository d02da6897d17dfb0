export const createStyles = ({ spacing }) => ({
  // Aligned to the top, so that the keyboard does not cover it.
  message: { paddingTop: spacing.xl },
});
