export const createStyles = ({ colors, sizes, spacing }) => ({
  card: { paddingHorizontal: spacing.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  roles: { marginBottom: 10 },
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.borderDefault,
  },
  flagText: { flex: 1 },
  gaps: { marginHorizontal: -spacing.xs, marginBottom: 10 },
});
