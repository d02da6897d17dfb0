export const createStyles = ({ spacing }) => ({
  row: { gap: 6, paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
