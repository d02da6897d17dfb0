export const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.backgroundScreen },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, padding: spacing.lg, gap: spacing.sm },
});
