export const createStyles = ({ spacing }) => ({ field: { gap: spacing.xs } });
