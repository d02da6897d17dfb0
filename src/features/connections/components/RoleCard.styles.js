export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
  roles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
