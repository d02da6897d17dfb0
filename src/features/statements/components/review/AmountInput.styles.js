export const createStyles = ({ sizes, spacing, typography }) => ({
  field: { gap: spacing.xs },
  column: { flex: 1 },
  box: { minHeight: sizes.touchTarget, paddingHorizontal: 10 },
  input: { paddingVertical: spacing.sm, textAlign: 'right' },
  compactInput: { fontSize: typography.bodySmall.fontSize },
});
