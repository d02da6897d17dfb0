export const createStyles = ({ radii }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
});
