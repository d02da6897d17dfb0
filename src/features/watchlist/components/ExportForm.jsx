import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  ChoiceChips,
  FieldError,
  OfflineBanner,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n';
import { useStyles } from '../../../theme';
import { useWatchExport } from '../hooks/useWatchExport';
import { createStyles } from './ExportForm.styles';

const DAY_COUNTS = [7, 30, 90, 180];
const DEFAULT_DAY_COUNT = 30;

export function ExportForm() {
  const { t } = useTranslation('watchlist');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { exportFile, pendingAction, error } = useWatchExport(dayCount);
  const getButtonProps = action => ({
    label: t(`export.${action}`),
    loading: pendingAction === action,
    disabled: !isOnline,
    onPress: () => exportFile(action),
  });

  return (
    <View style={styles.form}>
      <AppText variant="bodySmall" color="textSecondary">
        {t('export.description')}
      </AppText>
      <ChoiceChips
        label={t('export.period')}
        values={DAY_COUNTS}
        selectedValue={dayCount}
        describeValue={value => t('export.days', { value })}
        onSelect={setDayCount}
      />
      {!isOnline && <OfflineBanner message={t('export.offline')} />}
      <FieldError message={error && getErrorMessage(error, 'watchlist')} />
      <View style={styles.actions}>
        <Button icon={FileSpreadsheet} {...getButtonProps('openFile')} />
        <Button
          variant="secondary"
          icon={Share}
          {...getButtonProps('shareFile')}
        />
      </View>
    </View>
  );
}
