export const STRIP_OVERLAP = 30;

export const createStyles = ({ colors, spacing }) => ({
  strip: {
    flexDirection: 'row',
    marginTop: -STRIP_OVERLAP,
    marginHorizontal: spacing.lg,
  },
  shortcut: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: STRIP_OVERLAP * 2,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  divider: {
    width: 1,
    marginVertical: spacing.md,
    backgroundColor: colors.borderDefault,
  },
});
