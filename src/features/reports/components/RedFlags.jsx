import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { ExpandableCard, ListRow } from '../../../components';
import { useFormatters } from '../../../utils';
import { getDimensionIcon } from '../../companies';

/** A flag links to its records when the report includes their section. */
export function RedFlags({ snapshot: { risk, sections }, onOpenSection }) {
  const { t } = useTranslation('reports');
  const { getLabel } = useFormatters();
  const dimensions = sections.flatMap(section => section.dimensions);
  return (
    <ExpandableCard
      title={t('redFlags.title')}
      caption={t('redFlags.count', { count: risk.redFlags.length })}
      items={risk.redFlags}
      renderItem={flag => {
        const dimension = dimensions.find(({ key }) => key === flag.dimension);
        return (
          <ListRow
            key={flag.text.en}
            icon={dimension ? getDimensionIcon(dimension) : Flag}
            tone={flag.level}
            title={getLabel(flag.text)}
            subtitle={t(`redFlags.${flag.level}`)}
            onPress={
              dimension && (() => onOpenSection(dimension.tab, dimension.key))
            }
          />
        );
      }}
    />
  );
}
