export const createStyles = ({ colors, sizes, spacing }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.borderDefault },
  row: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  target: {
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  label: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.brandFill },
});
