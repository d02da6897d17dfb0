import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { getMatchIcon } from '../matchKinds';

const METHOD_TONES = {
  name: 'info',
  credit_code: 'brand',
  representative: 'neutral',
};

export function SearchMethods() {
  const { t } = useTranslation('search');
  return (
    <ListGroup>
      {Object.entries(METHOD_TONES).map(([kind, tone]) => (
        <ListRow
          key={kind}
          icon={getMatchIcon(kind)}
          tone={tone}
          title={t(`methods.${kind}.title`)}
          subtitle={t(`methods.${kind}.description`)}
        />
      ))}
    </ListGroup>
  );
}
