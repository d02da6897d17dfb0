import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';

import { ExpandableCard, ListRow } from '../../../components';
import { useFormatters } from '../../../utils';
import { getDimensionIcon } from '../../companies';
import { convertChangeToEvidence } from '../utils/evidence';
import { CardParagraph } from './CardParagraph';

export function ReportChanges({ snapshot: { comparison }, onOpenEvidence }) {
  const { t } = useTranslation('reports');
  const { formatDate, getLabel } = useFormatters();
  if (!comparison) return null;

  const factRows = comparison.facts.map(({ label, before, after }) => ({
    icon: ArrowRightLeft,
    title: getLabel(label),
    subtitle: `${getLabel(before)} → ${getLabel(after)}`,
  }));
  const dimensionRows = comparison.dimensions.map(change => ({
    icon: getDimensionIcon({ key: change.key, tab: change.group }),
    title: getLabel(change.label),
    subtitle: getLabel(change.text),
    onPress:
      change.citations.length > 0
        ? () => onOpenEvidence(convertChangeToEvidence(change))
        : undefined,
  }));
  return (
    <ExpandableCard
      title={t('changes.title')}
      caption={formatDate(comparison.previousGeneratedAt)}
      header={<CardParagraph text={getLabel(comparison.summary)} />}
      items={[...factRows, ...dimensionRows]}
      renderItem={(row, index) => <ListRow key={index} tone="info" {...row} />}
    />
  );
}
