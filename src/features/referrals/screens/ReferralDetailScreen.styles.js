export const createStyles = ({ spacing }) => ({ summary: { gap: spacing.md } });
