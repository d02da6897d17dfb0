export const createStyles = ({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
