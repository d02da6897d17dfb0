export const createStyles = ({ colors, spacing }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.backgroundInset },
  image: { width: '100%', height: '100%', pointerEvents: 'none' },
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
