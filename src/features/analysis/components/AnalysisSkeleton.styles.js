export const createStyles = ({ spacing }) => ({
  content: { gap: spacing.sm },
  row: {
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.lg,
  },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
});
