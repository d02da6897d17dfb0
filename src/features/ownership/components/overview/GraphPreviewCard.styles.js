export const createStyles = ({ spacing }) => ({
  card: { paddingTop: 2, paddingBottom: spacing.card },
  root: { alignSelf: 'center', maxWidth: '90%', paddingHorizontal: spacing.lg },
});
