export const createStyles = ({ spacing }) => ({
  card: { gap: 6 },
  tagRow: { flexDirection: 'row' },
  records: { gap: spacing.sm, paddingVertical: spacing.sm },
});
