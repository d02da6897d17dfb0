const ADVERSE_STATUSES = ['revoked', 'cancelled'];
const LEGAL_FORM_SUFFIX =
  /(?:(?:股份)?有限(?:责任)?公司|(?:合伙企业)?[(（]有限合伙[)）])$/;

/** Returns the `{tone, text}` that marks a risky `party`, or null. */
export function getRiskMark({ riskLevel, riskRecordCount, status }, t) {
  if (ADVERSE_STATUSES.includes(status)) {
    return { tone: 'high', text: t(`common:companyStatus.${status}`) };
  }
  if (riskLevel === 'high' || riskLevel === 'medium') {
    return { tone: riskLevel, text: t(`common:riskLevel.${riskLevel}`) };
  }
  if (riskRecordCount > 0) {
    const text = t('ownership:party.riskRecords', { count: riskRecordCount });
    return { tone: 'medium', text };
  }
  return null;
}

/** Returns the `{tone, text}` under a party's name: its risk, else its position or kind. */
export function getPartyCaption(party, t, position) {
  const riskMark = getRiskMark(party, t);
  if (riskMark) return riskMark;
  if (party.kind !== 'company') {
    return { text: position ?? t(`ownership:party.kinds.${party.kind}`) };
  }
  return {
    text:
      party.riskLevel === 'low'
        ? t(`common:companyStatus.${party.status ?? 'unknown'}`)
        : t('common:riskLevel.incomplete'),
  };
}

export function removeLegalForm(name) {
  return name.replace(LEGAL_FORM_SUFFIX, '') || name;
}
