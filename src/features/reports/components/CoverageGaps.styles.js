export const createStyles = ({ spacing }) => ({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
