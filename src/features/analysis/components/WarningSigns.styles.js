export const createStyles = ({ sizes, spacing }) => ({
  title: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
  sign: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 3 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  signTitle: { flex: 1 },
});
