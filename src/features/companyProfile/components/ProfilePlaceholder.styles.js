export const createStyles = ({ colors, spacing }) => ({
  hero: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: spacing.sm },
  block: { backgroundColor: colors.heroInset },
});
