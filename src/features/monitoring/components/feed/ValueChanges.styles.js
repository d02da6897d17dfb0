export const createStyles = ({ colors, radii, spacing }) => ({
  changes: {
    gap: spacing.xs,
    marginVertical: 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.chip,
    backgroundColor: colors.backgroundInset,
  },
});
