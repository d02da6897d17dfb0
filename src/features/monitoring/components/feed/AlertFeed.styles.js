export const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  fill: { flexGrow: 1 },
  placeholder: { paddingTop: spacing.md },
  footer: { paddingTop: spacing.md },
});
