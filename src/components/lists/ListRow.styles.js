export const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.55 },
  titles: { flex: 1, gap: 1 },
  value: { maxWidth: '55%' },
});
