export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.sm },
  roles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
