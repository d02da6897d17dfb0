export const createStyles = ({ colors, radii, spacing }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.backgroundCard,
    boxShadow: `0 -8px 16px ${colors.shadow}`,
  },
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  action: { flex: 2 },
  mainAction: { flex: 3 },
});
