import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, SearchField } from '../../../components';
import { spacing, useStyles } from '../../../theme';
import { createStyles } from './SearchHeader.styles';

export function SearchHeader({ onCancel, children, ...fieldProps }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.row}>
        <SearchField
          placeholder={t('placeholder')}
          style={styles.field}
          {...fieldProps}
        />
        <Button
          variant="link"
          label={t('common:actions.cancel')}
          onPress={onCancel}
        />
      </View>
      {children}
    </View>
  );
}
