export const createStyles = () => ({ field: { gap: 6 } });
