const LINE_WIDTH = 1;
const CORNER_RADIUS = 8;

export const createStyles = ({ colors }) => ({
  section: { alignSelf: 'center', alignItems: 'center', width: '100%' },
  reversed: { flexDirection: 'column-reverse' },
  cells: { flexDirection: 'row', alignSelf: 'stretch' },
  cell: { flex: 1, paddingHorizontal: 3 },
  node: { flexGrow: 1, minHeight: 50 },
  connector: { alignItems: 'center', height: 42 },
  line: {
    flexGrow: 1,
    width: LINE_WIDTH,
    backgroundColor: colors.borderControl,
  },
  stub: {
    width: LINE_WIDTH,
    height: CORNER_RADIUS,
    backgroundColor: colors.borderControl,
  },
  // The rounded sides of the bus continue the outer lines.
  outerStub: { opacity: 0 },
  bus: {
    height: CORNER_RADIUS,
    borderColor: colors.borderControl,
    borderLeftWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
  },
  upperBus: {
    marginTop: -CORNER_RADIUS,
    borderBottomWidth: LINE_WIDTH,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
  },
  lowerBus: {
    marginBottom: -CORNER_RADIUS,
    borderTopWidth: LINE_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
  },
  trunk: {
    width: LINE_WIDTH,
    height: 12,
    backgroundColor: colors.borderControl,
  },
  arrow: {
    borderTopWidth: 7,
    borderLeftWidth: 4.5,
    borderRightWidth: 4.5,
    borderColor: 'transparent',
    borderTopColor: colors.borderControl,
  },
});
