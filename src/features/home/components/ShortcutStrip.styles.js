export const STRIP_OVERLAP = 30;

export const createStyles = ({ colors, spacing }) => ({
  strip: {
    flexDirection: 'row',
    marginTop: -STRIP_OVERLAP,
    marginHorizontal: spacing.lg,
  },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: STRIP_OVERLAP * 2,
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
