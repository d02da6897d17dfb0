export const createStyles = ({ colors, radii, sizes, spacing }) => ({
  node: {
    justifyContent: 'center',
    gap: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.input,
    backgroundColor: colors.backgroundCard,
  },
  group: { borderStyle: 'dashed' },
  root: { borderColor: colors.actionFill, backgroundColor: colors.actionFill },
});
