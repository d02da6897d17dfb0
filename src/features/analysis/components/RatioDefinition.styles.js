export const createStyles = ({ colors, radii, spacing }) => ({
  definition: {
    gap: spacing.xs,
    marginVertical: spacing.xs,
    padding: 10,
    borderRadius: radii.chip,
    backgroundColor: colors.backgroundInset,
  },
  operand: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
