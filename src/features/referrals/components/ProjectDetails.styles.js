export const createStyles = ({ spacing }) => ({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  inlineRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  stackedRow: { gap: spacing.xs },
  value: { flexShrink: 1 },
});
