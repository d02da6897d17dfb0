export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    minHeight: 24,
  },
});
