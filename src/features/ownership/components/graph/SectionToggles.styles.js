export const createStyles = ({ spacing }) => ({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  toggle: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
