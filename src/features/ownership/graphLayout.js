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
const BACK_EDGE_OFFSET = 24;

function getNodeWidth(columnCount) {
  if (columnCount <= 4) return 84;
  return columnCount <= 16 ? 116 : 168;
}

/** Sizes a node so that its whole name fits. */
export function measureNode({ party }) {
  const columnCount = Array.from(party?.name ?? '').reduce(
    (sum, character) => sum + (character.codePointAt(0) > 0xff ? 1 : 0.8),
    0,
  );
  const width = getNodeWidth(
    party?.kind === 'person' ? columnCount : Math.max(columnCount, 5),
  );
  const lineLength = Math.floor((width - HORIZONTAL_PADDING) / CHARACTER_WIDTH);
  const lineCount = Math.max(2, Math.ceil(columnCount / lineLength));
  return { width, height: BASE_HEIGHT + lineCount * LINE_HEIGHT, lineCount };
}

function routeEdge(source, target, points) {
  const direction = target.y > source.y ? 1 : -1;
  const offset = direction === 1 ? 0 : BACK_EDGE_OFFSET;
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
  nodes.forEach(node => graph.setNode(node.id, measureNode(node)));
  edges.forEach(({ sourceId, targetId }) =>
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
      const { x, y, points } = graph.edge(sourceId, targetId);
      return {
        ...edge,
        labelCenter: { x, y },
        ...routeEdge(graph.node(sourceId), graph.node(targetId), points),
      };
    }),
  };
}
