export const createStyles = ({ colors, spacing }) => ({
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 31,
    paddingVertical: spacing.xs,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.borderDefault },
  swatch: { width: 9, height: 9, borderRadius: 3 },
  remainderSwatch: {
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.disabledFill,
  },
  nameAndTag: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
});
