export const createStyles = ({ colors, spacing }) => ({
  strip: { flexDirection: 'row' },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
  label: { textAlign: 'center' },
  divider: {
    width: 1,
    marginVertical: spacing.md,
    backgroundColor: colors.borderDefault,
  },
});
