import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Sheet } from '../../../../components';
import { useFormatters } from '../../../../utils';

export function AccountSheet({ accounts, onSelect, ...sheetProps }) {
  const { t } = useTranslation('statements');
  const { getLabel } = useFormatters();
  return (
    <Sheet title={t('review.addItem')} {...sheetProps}>
      <ListGroup>
        {accounts.map(({ code, label, statement }) => (
          <ListRow
            key={code}
            title={getLabel(label)}
            value={t(`sections.${statement}`)}
            showChevron={false}
            onPress={() => onSelect(code)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
