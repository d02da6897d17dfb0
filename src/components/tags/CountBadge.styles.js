export const createStyles = ({ radii }) => ({
  badge: {
    minWidth: 22,
    minHeight: 20,
    paddingHorizontal: 7,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
