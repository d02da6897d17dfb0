import { graphlib, layout } from '@dagrejs/dagre';

export const EDGE_LABEL_SIZE = { width: 76, height: 20 };
export const ARROW_SIZE = 7;

const CHARACTER_WIDTH = 12.5;
const LINE_HEIGHT = 16;
const HORIZONTAL_PADDING = 14;
// The caption and the vertical padding.
const BASE_HEIGHT = 32;
const MARGIN = 16;
// Separates the two edges of a cross-holding.
const CYCLE_EDGE_OFFSET = 24;

function getNodeWidth(columnCount) {
  if (columnCount <= 4) return 84;
  return columnCount <= 16 ? 116 : 168;
}

/** Sizes a node so that its whole name fits. */
function measureNode({ party }) {
  const columnCount = Array.from(party?.name ?? '').reduce(
    (sum, character) => sum + (character.codePointAt(0) > 0xff ? 1 : 0.8),
    0,
  );
  const width = getNodeWidth(
    party?.kind === 'person' ? columnCount : Math.max(columnCount, 5),
  );
  const lineLength = Math.floor((width - HORIZONTAL_PADDING) / CHARACTER_WIDTH);
  const lineCount = Math.max(2, Math.ceil(columnCount / lineLength));
  // A short name leaves its second line to the caption.
  const captionLineCount = party && columnCount <= lineLength ? 2 : 1;
  return {
    width,
    height: BASE_HEIGHT + lineCount * LINE_HEIGHT,
    lineCount,
    captionLineCount,
  };
}

function routeEdge(source, target, { x, points }, oppositeEdge) {
  const direction = target.y > source.y ? 1 : -1;
  const offset = oppositeEdge
    ? Math.sign(x - oppositeEdge.x) * CYCLE_EDGE_OFFSET
    : 0;
  return {
    direction,
    points: [
      { x: source.x + offset, y: source.y + (direction * source.height) / 2 },
      ...points.slice(1, -1),
      {
        x: target.x + offset,
        y: target.y - direction * (target.height / 2 + ARROW_SIZE),
      },
    ],
  };
}

/** Positions holders above their investees. `x` and `y` are centers. */
export function layOutGraph({ nodes, edges }) {
  const graph = new graphlib.Graph();
  graph.setGraph({
    nodesep: 10,
    edgesep: 10,
    ranksep: 64,
    marginx: MARGIN,
    marginy: MARGIN,
  });
  // dagre fills a rank from the right, and the largest stake belongs on the left.
  [...nodes]
    .reverse()
    .forEach(node => graph.setNode(node.id, measureNode(node)));
  [...edges]
    .reverse()
    .forEach(({ sourceId, targetId }) =>
      graph.setEdge(sourceId, targetId, { ...EDGE_LABEL_SIZE, labelpos: 'c' }),
    );
  layout(graph);
  const { width, height } = graph.graph();
  return {
    width,
    height,
    nodes: nodes.map(node => ({ ...node, frame: graph.node(node.id) })),
    edges: edges.map(edge => {
      const { sourceId, targetId } = edge;
      const route = graph.edge(sourceId, targetId);
      return {
        ...edge,
        labelCenter: { x: route.x, y: route.y },
        ...routeEdge(
          graph.node(sourceId),
          graph.node(targetId),
          route,
          graph.edge(targetId, sourceId),
        ),
      };
    }),
  };
}

/** Returns the center and size of the node with `nodeId` and its neighbors. */
export function getNeighborBounds({ nodes, edges }, nodeId) {
  const ids = edges
    .map(({ sourceId, targetId }) => [sourceId, targetId])
    .filter(endpoints => endpoints.includes(nodeId))
    .flat();
  const frames = nodes
    .filter(({ id }) => id === nodeId || ids.includes(id))
    .map(({ frame }) => frame);
  const getRange = (axis, length) => {
    const start = Math.min(
      ...frames.map(frame => frame[axis] - frame[length] / 2),
    );
    const end = Math.max(
      ...frames.map(frame => frame[axis] + frame[length] / 2),
    );
    return { [axis]: (start + end) / 2, [length]: end - start + 2 * MARGIN };
  };
  return { ...getRange('x', 'width'), ...getRange('y', 'height') };
}
