export const createStyles = ({ colors, radii }) => ({
  traced: { gap: 6 },
  tracedLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.disabledFill,
  },
  bar: { height: '100%', backgroundColor: colors.chartSeries1 },
});
