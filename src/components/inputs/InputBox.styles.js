export const createStyles = ({
  colors,
  radii,
  sizes,
  spacing,
  typography,
}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: spacing.card,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.backgroundCard,
  },
  readOnly: {
    backgroundColor: colors.backgroundInset,
    borderColor: colors.borderDefault,
  },
  focused: {
    borderColor: colors.textBrand,
    boxShadow: `0 0 0 1px ${colors.textBrand}, 0 0 0 4px ${colors.brandSubtle}`,
  },
  invalid: { borderColor: colors.riskHighGraphic },
  invalidFocused: {
    boxShadow: `0 0 0 1px ${colors.riskHighGraphic}, 0 0 0 4px ${colors.riskHighFill}`,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
