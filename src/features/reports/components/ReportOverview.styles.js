export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md },
  assessment: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  level: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
