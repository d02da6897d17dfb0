export const createStyles = ({ spacing }) => ({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  title: { paddingHorizontal: spacing.card },
});
