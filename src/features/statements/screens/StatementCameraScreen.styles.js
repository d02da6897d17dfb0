export const createStyles = ({ colors }) => ({
  viewport: { backgroundColor: colors.heroStart },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
