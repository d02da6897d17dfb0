// A fact's divider and padding. They are clipped at the start of each line.
const FACT_INDENT = 11;

export const createStyles = ({ colors, radii, spacing }) => ({
  hero: {
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.hero,
  },
  company: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1, gap: 1 },
  // A fact moves to the next line whole, so that an amount is never split.
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginLeft: -FACT_INDENT,
  },
  fact: {
    flexGrow: 1,
    gap: 1,
    paddingLeft: FACT_INDENT - 1,
    borderLeftWidth: 1,
    borderLeftColor: colors.heroInset,
  },
  factsClip: { overflow: 'hidden' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
