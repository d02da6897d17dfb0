import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  Screen,
  showToast,
  TextField,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n';
import { useStyles } from '../../../theme';
import { createStyles } from './PasteStep.styles';

export function PasteStep({ header, batch }) {
  const { t } = useTranslation('watchlist');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { text, match, changeText, matchText } = batch;

  async function appendClipboardText() {
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText)
      changeText(text ? `${text}\n${clipboardText}` : clipboardText);
    else showToast({ type: 'info', message: t('paste.emptyClipboard') });
  }

  const footer = (
    <BottomActionBar note={t(isOnline ? 'paste.note' : 'paste.offline')}>
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('paste.paste')}
        onPress={appendClipboardText}
      />
      <Button
        label={t('paste.submit')}
        disabled={!text.trim() || !isOnline}
        loading={match.isLoading}
        onPress={matchText}
      />
    </BottomActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      <TextField
        multiline
        numberOfLines={10}
        autoCapitalize="none"
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        hint={t('paste.hint')}
        error={match.error && getErrorMessage(match.error, 'watchlist')}
        value={text}
        onChangeText={changeText}
        inputStyle={styles.input}
      />
    </Screen>
  );
}
