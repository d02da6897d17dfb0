import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { AppText, showToast } from '../../../../components';
import { useHasLargeText, useStyles } from '../../../../theme';
import { LinkRow } from './LinkRow';
import { createStyles } from './RecordField.styles';

const WEB_URL_PATTERN = /^https?:\/\/\S+$/i;
const INLINE_MAXIMUM_LENGTH = 32;

/** A labelled value. It is a link when it has `onPress` or is a web URL. */
export function RecordField({ label, text, onPress }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const isStacked = useHasLargeText() || text.length > INLINE_MAXIMUM_LENGTH;
  const openUrl = () =>
    Linking.openURL(text).catch(() =>
      showToast({ message: t('record.linkFailed'), type: 'error' }),
    );
  const openLink = onPress ?? (WEB_URL_PATTERN.test(text) ? openUrl : null);
  const valueStyle = !isStacked && styles.value;

  return (
    <View style={[styles.field, !isStacked && styles.inline]}>
      <AppText
        variant="bodySmall"
        color="textSecondary"
        style={!isStacked && styles.label}
      >
        {label}
      </AppText>
      {openLink ? (
        <LinkRow
          label={text}
          variant="body"
          onPress={openLink}
          style={valueStyle}
        />
      ) : (
        <AppText selectable style={valueStyle}>
          {text}
        </AppText>
      )}
    </View>
  );
}
