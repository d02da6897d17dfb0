export const createStyles = ({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  bar: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.heroInset,
  },
  fill: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.brandFill,
  },
  next: {
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.heroInset,
  },
  arrow: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.brandFill,
  },
});
