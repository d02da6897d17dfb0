export const createStyles = () => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
