export const createStyles = ({ spacing }) => ({
  chart: { overflow: 'hidden', pointerEvents: 'none' },
  columns: { flexDirection: 'row', paddingBottom: spacing.xs },
  column: { flex: 1 },
});
