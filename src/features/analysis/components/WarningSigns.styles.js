export const createStyles = ({ spacing }) => ({
  sign: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 3 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  signTitle: { flex: 1 },
});
