export const createStyles = ({ colors, radii, spacing }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: 1,
    backgroundColor: colors.borderDefault,
  },
  doneConnector: { backgroundColor: colors.riskLowGraphic },
  texts: { flex: 1, gap: 1 },
  spacedTexts: { paddingBottom: spacing.xl },
});
