export const createStyles = ({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
