export const createStyles = ({ colors, radii, sizes, spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  badge: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  wide: {
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  checked: { borderColor: colors.heroInset, backgroundColor: colors.heroInset },
  unchecked: { borderStyle: 'dashed', borderColor: colors.borderControl },
  labels: { flexShrink: 1 },
});
