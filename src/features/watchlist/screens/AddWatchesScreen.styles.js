export const createStyles = ({ spacing }) => ({
  modes: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
