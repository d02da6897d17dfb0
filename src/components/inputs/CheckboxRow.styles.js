export const createStyles = ({ colors }) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.borderControl,
  },
  checked: {
    backgroundColor: colors.actionFill,
    borderColor: colors.actionFill,
  },
});
