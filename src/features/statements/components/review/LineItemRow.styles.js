export const createStyles = ({ colors, spacing, tones }) => ({
  row: { paddingHorizontal: spacing.card, paddingBottom: spacing.md },
  highlighted: { backgroundColor: tones.medium.fill },
  highlightedTag: { backgroundColor: colors.backgroundCard },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.xs,
  },
  name: { flex: 1, gap: 2 },
  remove: { marginRight: -spacing.md },
  amounts: { gap: spacing.sm },
  columns: { flexDirection: 'row' },
  evidence: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: 10,
  },
});
