export const createStyles = ({ spacing }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  part: { flexShrink: 1 },
});
