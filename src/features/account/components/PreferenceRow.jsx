import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Sheet } from '../../../components';
import { useTheme } from '../../../theme';

/** A row that opens a sheet of `options`. `name` prefixes the translation keys. */
export function PreferenceRow({ name, icon, options, value, onChange }) {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t(`${name}.title`);

  function selectOption(option) {
    setIsSheetVisible(false);
    onChange(option);
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone="info"
        title={title}
        value={t(`${name}.${value}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          {options.map(option => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === value}
              title={t(`${name}.${option}`)}
              trailing={
                option === value && <Check size={18} color={colors.textBrand} />
              }
              showChevron={false}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
