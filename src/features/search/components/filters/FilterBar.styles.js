export const createStyles = ({ spacing }) => ({
  bar: { flexGrow: 0, marginTop: -spacing.xs, marginBottom: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
