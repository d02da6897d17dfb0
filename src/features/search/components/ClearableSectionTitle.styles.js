export const createStyles = ({ sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
  },
});
