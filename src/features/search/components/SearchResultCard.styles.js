export const createStyles = ({ colors, spacing }) => ({
  card: { gap: 10, marginBottom: spacing.sm, paddingBottom: 10 },
  header: { flexDirection: 'row', gap: spacing.md },
  identity: { flex: 1, gap: 3 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  reason: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: spacing.sm,
    backgroundColor: colors.backgroundInset,
  },
});
