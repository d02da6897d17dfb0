const STROKE_WIDTH = 4;

export const createStyles = ({ colors, radii, spacing }) => ({
  guide: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  frame: { flex: 1 },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderColor: colors.brandFill,
  },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: radii.input,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: STROKE_WIDTH,
    borderRightWidth: STROKE_WIDTH,
    borderTopRightRadius: radii.input,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderBottomLeftRadius: radii.input,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: STROKE_WIDTH,
    borderRightWidth: STROKE_WIDTH,
    borderBottomRightRadius: radii.input,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.heroStart,
  },
});
