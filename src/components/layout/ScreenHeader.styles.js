export const createStyles = ({ colors, sizes, spacing }) => ({
  bar: {
    backgroundColor: colors.backgroundCard,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderDefault,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
});
