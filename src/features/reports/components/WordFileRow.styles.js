export const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
  openAction: { flex: 1 },
});
