export const createStyles = ({ spacing }) => ({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 6 },
});
