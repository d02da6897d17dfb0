import { getTextStyle } from '../../../../theme';

// Clears the library's defaults, so that inline text follows its paragraph or cell.
const INHERITED = {
  color: undefined,
  fontSize: undefined,
  lineHeight: undefined,
};

/** Returns react-native-marked's styles, and `body` for a run of text. */
export function createMarkdownStyles({ colors, radii, spacing }, isChinese) {
  const getFont = weight => ({
    ...getTextStyle('body', { weight, isChinese }),
    ...INHERITED,
  });
  const createHeading = (variant, marginTop) => ({
    ...getTextStyle(variant, { isChinese }),
    color: colors.textPrimary,
    marginTop,
    marginBottom: spacing.xs,
    paddingBottom: 0,
    borderBottomWidth: 0,
  });
  const body = {
    ...getFont('regular'),
    color: colors.textPrimary,
    fontSize: 16,
    lineHeight: isChinese ? 28 : 25,
  };
  const minorHeading = createHeading('subheading', spacing.md);

  return {
    body,
    text: INHERITED,
    strong: getFont('semibold'),
    em: { ...getFont('italic'), fontStyle: 'normal' },
    strikethrough: INHERITED,
    link: {
      ...INHERITED,
      color: colors.textLink,
      fontStyle: 'normal',
      textDecorationLine: 'underline',
    },
    codespan: {
      ...getFont('medium'),
      fontStyle: 'normal',
      backgroundColor: colors.backgroundInset,
    },
    h1: createHeading('headline', spacing.xl),
    h2: createHeading('title', spacing.xl),
    h3: createHeading('heading', spacing.lg),
    h4: minorHeading,
    h5: minorHeading,
    h6: minorHeading,
    paragraph: { paddingVertical: 6 },
    li: { ...body, marginBottom: spacing.xs },
    blockquote: {
      marginVertical: spacing.sm,
      paddingVertical: spacing.xs,
      paddingLeft: spacing.card,
      paddingRight: spacing.card,
      borderLeftWidth: 3,
      borderLeftColor: colors.brandFill,
      backgroundColor: colors.brandSubtle,
      opacity: 1,
    },
    code: {
      marginVertical: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: colors.backgroundInset,
    },
    codeText: { ...body, fontSize: 14, lineHeight: 22 },
    hr: { marginVertical: spacing.lg, borderBottomColor: colors.borderDefault },
  };
}
