export const createStyles = ({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
    paddingTop: spacing.md,
    paddingBottom: 6,
  },
});
