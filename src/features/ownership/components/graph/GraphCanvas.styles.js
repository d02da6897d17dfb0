import { EDGE_LABEL_SIZE } from '../../graphLayout';

export const createStyles = ({ colors, spacing }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'left top' },
  node: { position: 'absolute' },
  selectedNode: {
    outlineColor: colors.textLink,
    outlineOffset: 2,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
  edge: { position: 'absolute', pointerEvents: 'none' },
  edgeLabel: {
    ...EDGE_LABEL_SIZE,
    position: 'absolute',
    alignItems: 'center',
    marginLeft: -EDGE_LABEL_SIZE.width / 2,
    marginTop: -EDGE_LABEL_SIZE.height / 2,
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
    flexDirection: 'row',
  },
});
