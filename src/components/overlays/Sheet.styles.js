export const createStyles = ({ colors, radii, spacing }) => ({
  background: {
    borderRadius: radii.sheet,
    backgroundColor: colors.backgroundCard,
  },
  handle: { width: 36, backgroundColor: colors.borderControl },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
