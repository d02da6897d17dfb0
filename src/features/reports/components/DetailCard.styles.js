export const createStyles = ({ sizes, spacing }) => ({
  title: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
  paragraph: { paddingHorizontal: spacing.card, paddingVertical: 10 },
});
