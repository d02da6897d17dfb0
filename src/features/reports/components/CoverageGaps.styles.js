export const createStyles = ({ spacing }) => ({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.sm,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
