import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import {
  ExpandableCard,
  FindingRow,
  ListGroup,
  ListRow,
} from '../../../components';
import { useFormatters } from '../../../utils';

const SEVERITY_ICONS = { high: OctagonAlert, medium: TriangleAlert };

export function WarningSigns({ analysis: { warningSigns, uncheckedNote } }) {
  const { t } = useTranslation('analysis');
  const { getLabel } = useFormatters();
  const uncheckedRow = uncheckedNote && (
    <ListRow
      icon={CircleDashed}
      tone="neutral"
      title={t('warnings.unchecked')}
      subtitle={getLabel(uncheckedNote)}
    />
  );

  if (warningSigns.length === 0) {
    return (
      <ListGroup>
        {uncheckedRow ?? (
          <ListRow
            icon={CircleCheck}
            tone="low"
            title={t('warnings.none')}
            subtitle={t('warnings.scope')}
          />
        )}
      </ListGroup>
    );
  }
  return (
    <ExpandableCard
      title={t('warnings.title')}
      caption={t('warnings.count', { count: warningSigns.length })}
      items={warningSigns}
      renderItem={({ key, severity, title, text, advice }) => (
        <FindingRow
          key={key}
          icon={SEVERITY_ICONS[severity]}
          tone={severity}
          title={getLabel(title)}
          severityLabel={t(`reports:severity.${severity}`)}
          text={getLabel(text)}
          advice={getLabel(advice)}
        />
      )}
      footer={uncheckedRow}
    />
  );
}
