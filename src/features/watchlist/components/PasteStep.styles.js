export const createStyles = () => ({ input: { minHeight: 200 } });
