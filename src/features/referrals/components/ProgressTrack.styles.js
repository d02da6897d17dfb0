export const createStyles = ({ colors, radii, spacing }) => ({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderDefault,
  },
});
