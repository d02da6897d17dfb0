export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.xs },
  title: { minHeight: 0 },
  chipScroller: { marginHorizontal: -spacing.card },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.card },
});
