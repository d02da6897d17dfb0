import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SwitchIndicator, Tag } from '../../../components';
import { useFormatters } from '../../../utils';

/** A card with `header`, if any, and a switch for each of `dimensions`. */
export function DimensionSwitches({
  header,
  dimensions,
  notifyPrefs,
  disabled,
  onChange,
}) {
  const { t } = useTranslation('account');
  const { getLabel } = useFormatters();
  return (
    <ListGroup>
      {header}
      {dimensions.map(({ key, label, severity }) => (
        <ListRow
          key={key}
          role="switch"
          aria-checked={notifyPrefs[key]}
          title={getLabel(label)}
          disabled={disabled}
          showChevron={false}
          trailing={
            <>
              {severity === 'high' && (
                <Tag tone="high" label={t('notifications.highSeverity')} />
              )}
              <SwitchIndicator isOn={notifyPrefs[key]} />
            </>
          }
          onPress={() => onChange([key], !notifyPrefs[key])}
        />
      ))}
    </ListGroup>
  );
}
