export const HERO_OVERLAP = 30;

export const createStyles = ({ colors, isDark, radii, sizes, spacing }) => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  overlapped: { marginBottom: HERO_OVERLAP },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    minHeight: sizes.header,
  },
  greeting: { flexShrink: 1 },
  searchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: isDark ? colors.borderControl : colors.backgroundCard,
    backgroundColor: isDark ? colors.backgroundScreen : colors.backgroundCard,
  },
  placeholder: { flex: 1 },
});
