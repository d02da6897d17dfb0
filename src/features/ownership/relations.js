import { BigNumber } from 'bignumber.js';

const EQUITY_ROLES = ['shareholder', 'branch'];
const SECTION_RULES = {
  holders: { isIncoming: true, isEquity: true, countKey: 'holderCount' },
  investees: { isIncoming: false, isEquity: true, countKey: 'investeeCount' },
  officers: { isIncoming: true, isEquity: false },
};

export function hasShareRatio({ shareRatio }) {
  return shareRatio !== null && shareRatio !== undefined;
}

/** Sums the known stakes of `relations` exactly. */
export function sumShareRatios(relations) {
  const ratios = relations.filter(hasShareRatio).map(item => item.shareRatio);
  return BigNumber.sum(0, ...ratios);
}

function compareRelations(first, second) {
  return Number(second.shareRatio ?? -1) - Number(first.shareRatio ?? -1);
}

/**
 * Lists the 'holders', 'investees' or 'officers' of a neighborhood's center, one
 * relation a party, largest stake first. `unlistedCount` counts the parties that
 * the response omits.
 */
export function listRelations(neighborhood, section) {
  const { centerId, links, parties } = neighborhood;
  const { countKey, isEquity, isIncoming } = SECTION_RULES[section];
  const partiesById = new Map(parties.map(party => [party.id, party]));
  const [centerKey, partyKey] = isIncoming
    ? ['targetId', 'sourceId']
    : ['sourceId', 'targetId'];
  const centerLinks = links.filter(link => link[centerKey] === centerId);
  const relationsById = new Map();
  for (const link of centerLinks) {
    const partyId = link[partyKey];
    if (EQUITY_ROLES.includes(link.role) !== isEquity) continue;
    if (relationsById.has(partyId)) continue;
    relationsById.set(partyId, {
      party: partiesById.get(partyId),
      role: link.role,
      shareRatio: link.shareRatio ?? null,
      position: centerLinks.find(
        other => other[partyKey] === partyId && other.position,
      )?.position,
    });
  }
  const relations = [...relationsById.values()].sort(compareRelations);
  const stakeCount = relations.filter(
    ({ role }) => role === 'shareholder',
  ).length;
  const unlistedCount = countKey
    ? Math.max(0, neighborhood[countKey] - stakeCount)
    : 0;
  return { relations, unlistedCount };
}

/**
 * Keeps the first `limit` relations. `group` describes the others, or is null;
 * its `shareRatio` is null unless every grouped stake is known.
 */
export function groupRelations({ relations, unlistedCount }, limit) {
  if (relations.length <= limit + 1 && unlistedCount === 0) {
    return { visibleRelations: relations, group: null };
  }
  const groupedRelations = relations.slice(limit);
  const isTotalKnown =
    unlistedCount === 0 && groupedRelations.every(hasShareRatio);
  return {
    visibleRelations: relations.slice(0, limit),
    group: {
      count: groupedRelations.length + unlistedCount,
      parties: groupedRelations.map(({ party }) => party),
      shareRatio: isTotalKnown
        ? sumShareRatios(groupedRelations).toFixed()
        : null,
    },
  };
}

export function getCenterParty({ centerId, parties }) {
  return parties.find(({ id }) => id === centerId);
}
