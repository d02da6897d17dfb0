export const createStyles = ({ colors, radii, spacing }) => ({
  hero: {
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.hero,
  },
  company: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1, gap: 1 },
  facts: { flexDirection: 'row', gap: spacing.xs },
  fact: { flexGrow: 1, flexShrink: 1, gap: 1 },
  divided: {
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.heroInset,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  valueText: { flexShrink: 1 },
});
