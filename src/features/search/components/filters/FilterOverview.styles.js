export const createStyles = ({ spacing }) => ({
  group: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  reset: { flex: 2 },
  done: { flex: 3 },
});
