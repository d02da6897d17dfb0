export const createStyles = ({ spacing }) => ({
  divider: { marginHorizontal: spacing.card },
});
