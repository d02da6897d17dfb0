export const createStyles = ({ colors, radii, spacing }) => ({
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.backgroundCard,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { marginHorizontal: spacing.card },
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: 3 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  company: { flex: 1 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.badgeFill,
  },
});
