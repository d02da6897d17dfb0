export const createStyles = ({ spacing }) => ({
  title: { paddingTop: 10, paddingHorizontal: spacing.card },
  level: { maxWidth: '35%' },
});
