export const createStyles = ({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.backgroundInset,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.actionFill },
});
