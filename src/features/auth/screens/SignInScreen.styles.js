export const createStyles = () => ({
  summary: { marginTop: 'auto' },
});
