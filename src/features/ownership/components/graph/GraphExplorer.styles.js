export const createStyles = ({ spacing }) => ({
  toolbar: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
