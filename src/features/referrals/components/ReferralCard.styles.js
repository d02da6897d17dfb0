export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md, marginBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  amount: { flexGrow: 1 },
});
