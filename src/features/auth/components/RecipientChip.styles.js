export const createStyles = ({ colors, radii, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    borderRadius: radii.input,
    backgroundColor: colors.backgroundCard,
  },
  fixed: { flexShrink: 0 },
  identifier: { flexShrink: 1, minWidth: 0 },
  divider: { width: 1, height: 16, backgroundColor: colors.borderDefault },
});
