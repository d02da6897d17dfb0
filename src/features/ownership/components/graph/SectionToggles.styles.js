export const createStyles = () => ({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  toggle: { flexGrow: 1 },
  disabled: { opacity: 0.55 },
});
