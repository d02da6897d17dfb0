import { formatPercent } from '../../utils';
import { getPartyCaption, getRiskMark } from './parties';
import { hasShareRatio } from './relations';

/** Returns a relation's stake, or else its position or role. */
export function getRelationLabel(relation, t) {
  if (hasShareRatio(relation)) return formatPercent(relation.shareRatio);
  if (relation.role === 'shareholder') return t('ownership:unknownStake');
  return relation.position ?? t(`ownership:roles.${relation.role}`);
}

/** Returns the caption of a group, which states the risk among its parties. */
export function getGroupCaption({ parties }, t) {
  const marks = parties.map(party => getRiskMark(party, t)).filter(Boolean);
  if (marks.length === 0) return { text: t('ownership:graph.grouped') };
  return {
    tone: marks.some(({ tone }) => tone === 'high') ? 'high' : 'medium',
    text: t('ownership:graph.riskyCount', { count: marks.length }),
  };
}

/** Returns the `{title, caption}` of a party's or a group's graph node. */
export function describeNode({ group, party, position, section }, t) {
  if (party) {
    return { title: party.name, caption: getPartyCaption(party, t, position) };
  }
  return {
    title: t(`ownership:graph.groups.${section}`, { count: group.count }),
    caption: getGroupCaption(group, t),
  };
}
