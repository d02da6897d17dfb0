export const createStyles = ({ colors, radii, spacing }) => ({
  container: { marginBottom: spacing.sm, borderRadius: radii.card },
  // Opaque, so the action does not show through the pressed card.
  foreground: {
    borderRadius: radii.card,
    backgroundColor: colors.backgroundScreen,
  },
  action: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.badgeFill,
  },
});
