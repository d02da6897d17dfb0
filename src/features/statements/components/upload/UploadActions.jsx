import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  BottomActionBar,
  Button,
  Notice,
} from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../../i18n';
import { useStyles } from '../../../../theme';
import { findLimitViolation } from '../../utils/uploadLimits';
import { createStyles } from './UploadActions.styles';

function UploadProgress({ percent }) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  const label = t('upload.progress', { percent });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="label">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

export function UploadActions({ files, upload, disabled, onUpload }) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();

  if (upload.progress !== null) {
    return (
      <BottomActionBar>
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={upload.abortUpload}
        />
        <UploadProgress percent={Math.floor(upload.progress * 100)} />
      </BottomActionBar>
    );
  }

  const violation = findLimitViolation(files);
  const error = violation ? { code: violation } : upload.error;
  return (
    <>
      {error && (
        <Notice
          tone="high"
          icon={CircleAlert}
          title={t('upload.failed')}
          message={getErrorMessage(error, 'statements')}
          style={styles.error}
        />
      )}
      <BottomActionBar>
        <Button
          label={t('upload.start')}
          icon={ScanText}
          disabled={disabled || !isOnline || violation !== null}
          onPress={onUpload}
        />
      </BottomActionBar>
    </>
  );
}
