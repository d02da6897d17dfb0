export const createStyles = ({ spacing }) => ({
  article: { gap: spacing.xl },
  paragraph: { gap: spacing.md },
});
