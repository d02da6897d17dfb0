export const createStyles = ({ spacing }) => ({
  list: { gap: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
