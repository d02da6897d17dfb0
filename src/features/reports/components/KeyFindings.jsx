import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ExpandableCard, FindingRow } from '../../../components';
import { useFormatters } from '../../../utils';
import { getDimensionIcon } from '../../companies';
import { SEVERITY_TONES } from '../utils/evidence';

export function KeyFindings({ snapshot: { findings }, onOpenEvidence }) {
  const { t } = useTranslation('reports');
  const { getLabel } = useFormatters();

  function renderFinding(finding) {
    const { key, severity, dimension, group } = finding;
    return (
      <FindingRow
        key={key}
        icon={
          severity === 'favorable'
            ? ShieldCheck
            : getDimensionIcon({ key: dimension, tab: group })
        }
        tone={SEVERITY_TONES[severity]}
        title={getLabel(finding.title)}
        severityLabel={t(`severity.${severity}`)}
        text={getLabel(finding.text)}
        onPress={() => onOpenEvidence(finding)}
      />
    );
  }

  return (
    <ExpandableCard
      title={t('findings.title')}
      caption={t('findings.count', { count: findings.length })}
      items={findings}
      renderItem={renderFinding}
      collapsedCount={4}
    />
  );
}
