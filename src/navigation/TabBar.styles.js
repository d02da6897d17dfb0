export const createStyles = ({ colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.backgroundCard,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.borderDefault}, 0 -8px 16px ${colors.shadow}`,
  },
  item: { flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.touchTarget },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  badge: { top: -4, left: '54%', right: 'auto' },
  selectedPill: { backgroundColor: colors.brandSubtle },
});
