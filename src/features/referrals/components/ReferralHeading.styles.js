export const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  status: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
