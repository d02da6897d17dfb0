export const createStyles = ({ colors, radii, spacing }) => ({
  chain: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.backgroundInset,
  },
  name: { flexShrink: 1 },
  stake: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
