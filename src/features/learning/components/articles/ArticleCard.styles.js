export const createStyles = ({ colors, radii, spacing }) => ({
  card: { marginBottom: spacing.sm },
  cover: { width: '100%' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.card,
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 30,
    minHeight: 30,
    borderRadius: radii.chip,
    backgroundColor: colors.backgroundInset,
  },
  texts: { flex: 1, gap: spacing.xs },
  thumbnail: { width: 72, height: 90, borderRadius: radii.chip },
});
