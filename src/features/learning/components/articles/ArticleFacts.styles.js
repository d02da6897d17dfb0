export const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 22,
  },
  text: { flexShrink: 1 },
});
