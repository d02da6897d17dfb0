export const createStyles = () => ({
  score: { position: 'absolute', left: 0, right: 0, bottom: 4 },
  scale: { flexDirection: 'row' },
  bound: { minWidth: 24 },
  caption: { flex: 1 },
});
