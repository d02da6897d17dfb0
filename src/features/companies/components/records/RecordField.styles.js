export const createStyles = ({ spacing }) => ({
  field: {
    rowGap: spacing.xs,
    columnGap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  inline: { flexDirection: 'row', alignItems: 'center' },
  label: { width: '38%' },
  value: { flex: 1 },
});
