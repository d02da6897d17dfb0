export const createStyles = ({ colors, radii, spacing }) => ({
  chain: {
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.backgroundInset,
  },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  stake: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 54,
  },
  name: { flex: 1 },
});
