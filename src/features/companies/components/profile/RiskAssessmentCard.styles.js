export const createStyles = ({ colors, sizes, spacing }) => ({
  card: { paddingHorizontal: spacing.card },
  header: { gap: 2, paddingVertical: spacing.md },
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
