export const createStyles = ({ spacing }) => ({
  content: { gap: 2, paddingHorizontal: spacing.card, paddingVertical: 10 },
  divider: { marginVertical: 6 },
});
