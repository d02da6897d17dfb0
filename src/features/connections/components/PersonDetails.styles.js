export const createStyles = ({ spacing }) => ({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
});
