import { useTranslation } from 'react-i18next';

import { ExpandableCard, ListRow } from '../../../components';
import { useFormatters } from '../../../utils';
import { getDimensionIcon, useCompanyNavigation } from '../../companies';
import { resolveCitations, SEVERITY_TONES } from '../utils/evidence';

export function RiskTimeline({ snapshot }) {
  const { t } = useTranslation('reports');
  const { formatCount, formatDate, formatMoney, getLabel } = useFormatters();
  const { openRecord } = useCompanyNavigation(snapshot.company);
  const { timeline } = snapshot;
  if (!timeline) return null;

  function renderEvent({ date, severity, label, title, amount, citation }) {
    const [{ dimension, record }] = resolveCitations(snapshot, [citation]);
    return (
      <ListRow
        key={`${dimension.key}/${record.itemId}`}
        icon={getDimensionIcon(dimension)}
        tone={SEVERITY_TONES[severity]}
        title={getLabel(label)}
        subtitle={`${formatDate(date)}\n${title}`}
        value={amount ? formatMoney(amount.amount, amount.currency) : undefined}
        onPress={() => openRecord(dimension, record)}
      />
    );
  }

  return (
    <ExpandableCard
      title={t('timeline.title')}
      caption={t('timeline.caption', {
        listed: timeline.events.length,
        total: formatCount(timeline.totalCount),
      })}
      items={timeline.events}
      renderItem={renderEvent}
    />
  );
}
