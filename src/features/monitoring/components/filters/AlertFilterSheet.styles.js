export const createStyles = ({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  secondaryAction: { flex: 2 },
  mainAction: { flex: 3 },
});
