export const createStyles = ({ spacing }) => ({
  paragraph: { paddingHorizontal: spacing.card, paddingVertical: 10 },
});
