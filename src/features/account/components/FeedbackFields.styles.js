export const createStyles = () => ({ input: { minHeight: 168 } });
