export const createStyles = ({ spacing }) => ({
  notice: { marginTop: spacing.sm },
});
