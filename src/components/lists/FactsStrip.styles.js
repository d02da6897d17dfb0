export const createStyles = ({ colors, spacing }) => ({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 1 },
  // The last fact takes the width that it needs, so that a date stays on one line.
  lastFact: {
    flexGrow: 0,
    flexShrink: 0,
    flexBasis: 'auto',
    minWidth: '32%',
    maxWidth: '50%',
  },
  divided: {
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.borderDefault,
  },
  onHero: { borderLeftColor: colors.heroInset },
});
