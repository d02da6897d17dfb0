export const createStyles = ({ spacing }) => ({
  row: { gap: 3, paddingHorizontal: spacing.card, paddingVertical: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  label: { flexShrink: 1 },
  value: { minWidth: 52, maxWidth: '45%' },
  calculation: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
