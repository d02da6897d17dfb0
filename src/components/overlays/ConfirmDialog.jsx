import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import { useStyles } from '../../theme';
import { Button } from '../buttons/Button';
import { AppText } from '../text/AppText';
import { createStyles } from './ConfirmDialog.styles';

/** `disabled` and `loading` apply to the confirm button. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  disabled = false,
  loading = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={visible}
      onRequestClose={() => onCancel()}
    >
      <View style={styles.backdrop}>
        <View role="alertdialog" aria-modal style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.texts}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? (
              <AppText color="textSecondary">{message}</AppText>
            ) : null}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('actions.cancel')}
              disabled={loading}
              onPress={() => onCancel()}
              style={styles.action}
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel ?? t('actions.confirm')}
              disabled={disabled}
              loading={loading}
              onPress={() => onConfirm()}
              style={styles.action}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
