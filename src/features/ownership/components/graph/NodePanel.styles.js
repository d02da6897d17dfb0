export const createStyles = ({ colors, radii, spacing }) => ({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.backgroundCard,
  },
  party: { paddingHorizontal: 0, paddingVertical: 0 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
