export const createStyles = ({ spacing }) => ({
  content: { gap: spacing.lg },
});
