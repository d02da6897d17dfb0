export const createStyles = ({ colors, radii, sizes, spacing }) => ({
  inset: { borderRadius: radii.input, backgroundColor: colors.backgroundInset },
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.backgroundCard,
  },
  body: {
    justifyContent: 'center',
    gap: 3,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  header: { flexDirection: 'row', gap: spacing.xs, marginBottom: 2 },
  titleAndTags: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  chevron: { marginTop: 2 },
  link: {
    marginHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderDefault,
  },
});
