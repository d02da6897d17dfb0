export const createStyles = ({ colors, spacing }) => ({
  card: { marginBottom: spacing.sm, overflow: 'hidden' },
  pastedText: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.card,
    backgroundColor: colors.backgroundInset,
  },
});
