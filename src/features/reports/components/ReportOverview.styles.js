export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md },
  assessment: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.card,
  },
  // Wraps below the gauge when less than flexBasis remains.
  level: { flexGrow: 1, flexBasis: 130, alignItems: 'flex-start', gap: 6 },
});
