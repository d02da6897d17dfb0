export const createStyles = () => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
