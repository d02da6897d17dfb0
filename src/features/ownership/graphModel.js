import { getCenterParty, groupRelations, listRelations } from './relations';

export const SECTIONS = ['holders', 'investees', 'officers'];
export const INITIAL_NODE_LIMIT = 4;
export const NODE_LIMIT_STEP = 6;
// Wider rows are illegible on a phone; the list form has every party.
const MAXIMUM_NODE_LIMIT = 22;

export function getSectionKey(partyId, section) {
  return `${section}/${partyId}`;
}

/**
 * Builds the graph that is reachable from `rootParty`. `neighborhoods` is keyed by
 * party id, and `limits` maps each expanded section's key to its node limit. A
 * party is one node however many links reach it, so the traversal ends on cycles.
 */
export function buildGraph(rootParty, neighborhoods, limits) {
  const nodes = new Map([
    [rootParty.id, { id: rootParty.id, party: rootParty, isRoot: true }],
  ]);
  const edges = new Map();
  const sections = [];

  const isExpanded = ({ party }) =>
    SECTIONS.some(section => limits[getSectionKey(party.id, section)]);
  // A party that was expanded in the list form must not be hidden in a group.
  const moveExpandedFirst = relations => [
    ...relations.filter(isExpanded),
    ...relations.filter(item => !isExpanded(item)),
  ];

  function addNeighbor(centerId, section, node, relation) {
    if (!nodes.has(node.id)) nodes.set(node.id, node);
    const [sourceId, targetId] =
      section === 'investees' ? [centerId, node.id] : [node.id, centerId];
    const id = `${sourceId}>${targetId}`;
    const isPosition = section === 'officers';
    // A stake takes precedence over a position between the same parties.
    if (!edges.has(id) || (edges.get(id).isPosition && !isPosition)) {
      edges.set(id, { id, sourceId, targetId, relation, isPosition });
    }
  }

  function addSection(centerId, section) {
    const key = getSectionKey(centerId, section);
    const limit = limits[key];
    if (!limit) return;
    const neighborhood = neighborhoods[centerId];
    const list = listRelations(neighborhood, section);
    const { group, visibleRelations } = groupRelations(
      { ...list, relations: moveExpandedFirst(list.relations) },
      Math.max(limit, list.relations.filter(isExpanded).length),
    );
    const center = getCenterParty(neighborhood);
    sections.push({ key, section, center, ...list });
    for (const relation of visibleRelations) {
      const { party, position } = relation;
      // A company's stake in itself is drawn once, as a separate holder.
      if (party.id === centerId && section === 'investees') continue;
      const id = party.id === centerId ? `self/${party.id}` : party.id;
      addNeighbor(centerId, section, { id, party, position }, relation);
    }
    if (group) {
      const hasMore = group.parties.length > 0 && limit < MAXIMUM_NODE_LIMIT;
      const node = { id: key, group, section, hasMore };
      // Stakes in different investees have no meaningful total.
      const hasTotal = section === 'holders' && group.shareRatio !== null;
      addNeighbor(centerId, section, node, hasTotal ? group : null);
    }
  }

  // A Map's iterator also visits the entries that are added during the loop.
  for (const id of nodes.keys()) {
    SECTIONS.forEach(section => addSection(id, section));
  }
  return { nodes: [...nodes.values()], edges: [...edges.values()], sections };
}
