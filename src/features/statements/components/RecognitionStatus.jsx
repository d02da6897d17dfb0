import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  BottomActionBar,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
} from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { useStyles, useTheme } from '../../../theme';
import { createStyles } from './RecognitionStatus.styles';

/** The screen of a statement that is being recognized or was refused. */
export function RecognitionStatus({ header, statement, cachedAt, onType }) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFailed = statement.state === 'failed';

  const actions = (
    <BottomActionBar>
      <Button
        variant="secondary"
        label={t('recognition.otherFiles')}
        onPress={() =>
          navigation.replace('NewStatement', {
            creditCode: statement.companyCode,
          })
        }
      />
      <Button label={t('recognition.typeFigures')} onPress={onType} />
    </BottomActionBar>
  );

  return (
    <Screen scroll header={header} footer={isFailed && actions}>
      {cachedAt !== null && <OfflineBanner asOf={cachedAt} />}
      {isFailed ? (
        <EmptyState
          icon={FileX}
          tone="high"
          style={styles.status}
          title={t('recognition.failed')}
          message={getErrorMessage({ code: statement.errorCode }, 'statements')}
        />
      ) : (
        <EmptyState
          icon={ScanText}
          style={styles.status}
          title={t(`recognition.${statement.state}`)}
          message={t('recognition.hint')}
        />
      )}
      <ListGroup>
        {statement.fileNames.map((name, index) => (
          <ListRow
            key={index}
            icon={FileText}
            title={name}
            trailing={
              !isFailed && <ActivityIndicator color={colors.textBrand} />
            }
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
