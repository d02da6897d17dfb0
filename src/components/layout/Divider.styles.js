export const createStyles = ({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.borderDefault },
});
