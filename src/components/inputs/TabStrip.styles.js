export const createStyles = ({ colors, sizes, spacing }) => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.borderDefault,
    backgroundColor: colors.backgroundCard,
  },
  tabs: { flexGrow: 1, paddingLeft: spacing.xs, paddingRight: spacing.xl },
  overflowFade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.xl + spacing.md,
    pointerEvents: 'none',
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  indicator: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.brandFill,
  },
});
