export const createStyles = ({ colors, spacing }) => ({
  section: {
    gap: spacing.xs,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  title: { minHeight: 0 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  company: {
    width: 11,
    height: 11,
    borderRadius: 6,
    backgroundColor: colors.actionFill,
  },
  band: {
    width: 20,
    height: 10,
    borderRadius: 3,
    backgroundColor: colors.chartBand,
  },
  median: { width: 2, height: 13, backgroundColor: colors.chartMedian },
});
