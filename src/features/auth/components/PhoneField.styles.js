export const createStyles = ({ colors, spacing, typography }) => ({
  field: { gap: 6 },
  box: { paddingLeft: 0, paddingHorizontal: 0, paddingRight: spacing.card },
  regionButton: {
    flexDirection: 'row-reverse',
    alignSelf: 'stretch',
    height: 'auto',
    gap: 2,
    paddingHorizontal: spacing.md,
    backgroundColor: 'transparent',
    borderRightWidth: 1,
    borderRightColor: colors.borderDefault,
  },
  divider: { display: 'none' },
  callingCode: { ...typography.subheading, color: colors.textPrimary },
  input: { height: 'auto' },
});

export const createRegionListStyles = ({ colors, radii, typography }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { backgroundColor: colors.backgroundCard },
  searchInput: {
    minWidth: 0,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.textPrimary,
    borderColor: colors.borderControl,
    borderRadius: radii.input,
  },
  closeButton: {
    backgroundColor: colors.backgroundInset,
    borderColor: colors.borderDefault,
  },
  closeButtonText: { color: colors.textPrimary },
  sectionTitle: {
    ...typography.label,
    color: colors.textSecondary,
  },
  countryNotFoundMessage: { ...typography.body, color: colors.textSecondary },
});
