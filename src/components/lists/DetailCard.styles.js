export const createStyles = ({ sizes, spacing }) => ({
  title: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
  },
});
