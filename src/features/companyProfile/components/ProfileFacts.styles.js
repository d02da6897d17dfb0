export const createStyles = ({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { gap: spacing.sm },
  personCell: { flex: 2 },
  person: {
    justifyContent: 'center',
    gap: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  name: { flexShrink: 1 },
  otherFacts: {
    flex: 5,
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.heroInset,
  },
});
