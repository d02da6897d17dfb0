export const createStyles = () => ({
  band: { gap: 1, marginTop: 1 },
  label: { position: 'absolute', top: 0 },
});
