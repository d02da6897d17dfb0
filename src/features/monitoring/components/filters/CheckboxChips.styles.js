export const createStyles = ({ spacing }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
