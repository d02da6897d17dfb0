export const createStyles = ({ colors, radii }) => ({
  field: { gap: 6 },
  thumbnail: {
    width: 56,
    height: 72,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.backgroundInset,
  },
});
