export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  column: { alignItems: 'center', gap: spacing.sm },
  level: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
