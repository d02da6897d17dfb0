export const createStyles = ({ colors, radii, spacing }) => ({
  card: {
    backgroundColor: colors.backgroundCard,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { paddingVertical: spacing.md, paddingHorizontal: spacing.card },
});
