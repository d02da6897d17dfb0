export const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { width: '41%' },
  narrowLabel: { width: '30%' },
  value: { flex: 1 },
});
