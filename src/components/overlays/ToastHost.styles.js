export const createStyles = ({ colors, radii, spacing }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '86%',
    maxWidth: 420,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.backgroundCard,
    boxShadow: `0 8px 24px ${colors.shadow}, 0 2px 6px ${colors.shadow}`,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
