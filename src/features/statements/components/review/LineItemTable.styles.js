export const createStyles = ({ colors, spacing }) => ({
  columns: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.card,
    backgroundColor: colors.backgroundInset,
  },
  column: { flex: 1, paddingRight: 10 },
});
