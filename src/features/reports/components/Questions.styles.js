export const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  number: { minWidth: 20 },
  text: { flex: 1 },
});
