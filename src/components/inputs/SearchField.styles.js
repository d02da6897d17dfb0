export const createStyles = ({ spacing }) => ({
  clearButton: { marginHorizontal: -spacing.md },
});
