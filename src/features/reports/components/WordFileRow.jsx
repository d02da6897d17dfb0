import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, ListRow } from '../../../components';
import { useStyles } from '../../../theme';
import { useReportFile } from '../hooks/useReportFile';
import { createStyles } from './WordFileRow.styles';

export function WordFileRow({ report }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { isAvailable, isPending, openFile, shareFile } = useReportFile(
    report,
    'docx',
  );
  return (
    <Card padded={false}>
      <View style={styles.row}>
        <ListRow
          icon={FileText}
          tone="info"
          title={t('word.open')}
          subtitle={t(isPending ? 'word.pending' : 'word.description')}
          showChevron={false}
          aria-busy={isPending}
          disabled={!isAvailable}
          onPress={openFile}
          style={styles.openAction}
        />
        <IconButton
          icon={Share}
          label={t('word.share')}
          disabled={!isAvailable || isPending}
          onPress={shareFile}
        />
      </View>
    </Card>
  );
}
