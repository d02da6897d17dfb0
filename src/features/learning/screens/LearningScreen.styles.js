export const createStyles = () => ({
  // The tabs continue the header and draw its border.
  header: { borderBottomWidth: 0 },
});
