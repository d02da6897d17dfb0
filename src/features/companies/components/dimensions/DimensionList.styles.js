export const createStyles = ({ colors, radii, spacing }) => ({
  groupTitle: { padding: spacing.xs, paddingVertical: spacing.sm },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.backgroundCard,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { marginHorizontal: spacing.card },
});
