export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.card, paddingBottom: spacing.lg },
});
