export const createStyles = ({ colors, radii, spacing }) => ({
  strip: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  item: {
    minWidth: 58,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  ring: {
    padding: 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.actionFill },
  badge: { top: -5, right: -6 },
});
