export const createStyles = ({ colors, radii, spacing }) => ({
  table: { marginVertical: spacing.sm, borderRadius: radii.input },
  headerRow: { flexDirection: 'row', backgroundColor: colors.backgroundInset },
  row: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.borderDefault,
  },
  cell: { paddingVertical: spacing.sm, paddingHorizontal: 10 },
});
