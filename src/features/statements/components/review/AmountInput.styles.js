export const createStyles = ({ sizes, spacing, typography }) => ({
  field: { flex: 1, gap: spacing.xs },
  box: { minHeight: sizes.touchTarget, paddingHorizontal: 10 },
  input: { paddingVertical: spacing.sm, textAlign: 'right' },
  longInput: { fontSize: typography.bodySmall.fontSize },
});
