export const THUMBNAIL_SIZE = 40;

export const createStyles = ({ colors, radii }) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.chip,
    backgroundColor: colors.backgroundInset,
  },
});
