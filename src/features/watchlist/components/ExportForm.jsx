import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  FieldError,
  OfflineBanner,
  SegmentedControl,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n';
import { useWatchExport } from '../hooks/useWatchExport';

const DAY_COUNTS = [7, 30, 90, 180];
const DEFAULT_DAY_COUNT = 30;

export function ExportForm() {
  const { t } = useTranslation('watchlist');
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
    <>
      <AppText variant="bodySmall" color="textSecondary">
        {t('export.description')}
      </AppText>
      <AppText variant="label">{t('export.period')}</AppText>
      <SegmentedControl
        label={t('export.period')}
        options={DAY_COUNTS.map(value => ({
          value,
          label: t('export.days', { value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {!isOnline && <OfflineBanner message={t('export.offline')} />}
      <FieldError message={error && getErrorMessage(error, 'watchlist')} />
      <Button icon={FileSpreadsheet} {...getButtonProps('openFile')} />
      <Button
        variant="secondary"
        icon={Share}
        {...getButtonProps('shareFile')}
      />
    </>
  );
}
