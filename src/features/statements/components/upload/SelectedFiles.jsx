import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import {
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  SectionTitle,
} from '../../../../components';
import { useStyles } from '../../../../theme';
import { formatFileSize, MAX_FILE_COUNT } from '../../utils/uploadLimits';
import { createStyles, THUMBNAIL_SIZE } from './SelectedFiles.styles';

export function SelectedFiles({ files, disabled, onRemove }) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  return (
    <>
      <SectionTitle
        title={t('upload.files')}
        caption={`${files.length} / ${MAX_FILE_COUNT}`}
      />
      <ListGroup>
        {files.map(file => (
          <ListRow
            key={file.uri}
            title={file.name}
            subtitle={formatFileSize(file.size)}
            leading={
              file.mimeType.startsWith('image/') ? (
                <Image
                  source={{ uri: file.uri }}
                  resizeMethod="resize"
                  style={styles.thumbnail}
                />
              ) : (
                <IconTile icon={FileText} size={THUMBNAIL_SIZE} />
              )
            }
            trailing={
              <IconButton
                icon={X}
                variant="plain"
                label={t('remove', { name: file.name })}
                disabled={disabled}
                onPress={() => onRemove(file)}
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
