export const createStyles = ({ colors, radii }) => ({
  badge: {
    position: 'absolute',
    top: -6,
    right: -8,
    minWidth: 21,
    minHeight: 21,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.backgroundCard,
    backgroundColor: colors.badgeFill,
  },
});
