export const createStyles = ({ spacing }) => ({
  content: { gap: spacing.sm, padding: spacing.lg },
  summary: { lineHeight: 22 },
  next: { marginTop: spacing.md },
});
