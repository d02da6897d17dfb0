import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { useStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { InputBox } from './InputBox';
import { createStyles } from './SearchField.styles';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const clearButton = (
    <IconButton
      icon={CircleX}
      label={t('actions.clearText')}
      variant="plain"
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );
  // autoCorrect keeps its default: disabling it hides the candidate bar of
  // some Chinese input methods.
  return (
    <InputBox
      role="searchbox"
      accessibilityLabel={placeholder}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      {...inputProps}
    />
  );
}
