export const createStyles = ({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
