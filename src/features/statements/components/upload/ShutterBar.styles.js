export const createStyles = ({ colors, radii, spacing }) => ({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    backgroundColor: colors.heroStart,
  },
  ring: {
    width: 72,
    height: 72,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.heroText,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.heroText,
  },
});
