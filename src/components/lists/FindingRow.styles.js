export const createStyles = ({ spacing }) => ({
  row: { gap: 6, paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  // The tag wraps below the title when it would leave less than flexBasis.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
