export const createStyles = ({ colors, radii, spacing }) => ({
  tile: { flexGrow: 1, flexBasis: '45%', gap: spacing.sm, padding: 10 },
  fullWidth: { flexBasis: '100%' },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  riskLevel: { alignSelf: 'flex-start' },
  change: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.badgeFill,
  },
});
