export const createStyles = ({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.actionFill },
  secondary: {
    backgroundColor: colors.backgroundCard,
    borderWidth: 1,
    borderColor: colors.borderControl,
  },
  danger: { backgroundColor: colors.badgeFill },
  link: { paddingHorizontal: spacing.xs },
  disabled: {
    backgroundColor: colors.disabledFill,
    borderColor: colors.disabledFill,
  },
  label: { flexShrink: 1 },
});
