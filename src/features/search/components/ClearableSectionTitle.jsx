import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { AppText, SectionTitle, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { createStyles } from './ClearableSectionTitle.styles';

export function ClearableSectionTitle({ title, clearLabel, onClear }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <SectionTitle
      title={title}
      action={
        <Touchable
          accessibilityLabel={clearLabel}
          onPress={onClear}
          style={styles.button}
        >
          <Trash2 size={14} color={colors.textSecondary} />
          <AppText variant="bodySmall" color="textSecondary">
            {t('actions.clear')}
          </AppText>
        </Touchable>
      }
    />
  );
}
