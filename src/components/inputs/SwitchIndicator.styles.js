export const createStyles = () => ({
  container: { pointerEvents: 'none' },
});
