export const createStyles = ({ colors, spacing }) => ({
  container: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.backgroundScreen,
  },
});
