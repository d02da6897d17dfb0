export const createStyles = ({ colors, radii, sizes, spacing }) => ({
  error: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  progress: { justifyContent: 'center', gap: 6, minHeight: sizes.control },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.skeletonFill,
  },
  fill: { height: '100%', backgroundColor: colors.actionFill },
});
