export const createStyles = ({ spacing }) => ({
  content: { paddingTop: spacing.sm },
  banner: { marginTop: spacing.sm },
});
