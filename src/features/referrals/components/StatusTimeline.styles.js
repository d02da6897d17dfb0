export const createStyles = ({ colors, radii, spacing }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderControl,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.borderDefault },
  texts: { flex: 1, gap: 2 },
  spacedTexts: { paddingBottom: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
