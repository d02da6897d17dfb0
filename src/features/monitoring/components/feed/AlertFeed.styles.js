export const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  placeholder: { paddingTop: spacing.md },
  footer: { paddingTop: spacing.md },
});
