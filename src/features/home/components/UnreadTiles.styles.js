export const createStyles = ({ spacing }) => ({
  link: { paddingHorizontal: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
