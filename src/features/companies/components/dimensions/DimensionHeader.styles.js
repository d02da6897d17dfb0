export const createStyles = ({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  uncheckedIcon: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderControl,
    backgroundColor: colors.backgroundCard,
  },
  texts: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
