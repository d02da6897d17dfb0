export const createStyles = ({ colors }) => ({
  match: { backgroundColor: colors.brandSubtle },
});
