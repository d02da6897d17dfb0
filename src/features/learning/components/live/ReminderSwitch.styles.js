export const createStyles = ({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
  label: { flex: 1 },
  disabled: { opacity: 0.5 },
});
