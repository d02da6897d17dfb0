export const createStyles = ({ colors, spacing }) => ({
  strip: { flexDirection: 'row', gap: spacing.xs },
  fact: { flex: 1, gap: 1 },
  divided: {
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.borderDefault,
  },
  onHero: { borderLeftColor: colors.heroInset },
});
