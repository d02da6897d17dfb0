import Camera from 'lucide-react-native/icons/camera';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';

import {
  AppText,
  Button,
  ListGroup,
  ListRow,
  Notice,
  SectionTitle,
} from '../../../../components';
import { MAX_FILE_COUNT } from '../../utils/uploadLimits';

const PICKERS = [
  { key: 'camera', icon: Camera, action: 'openCamera' },
  { key: 'library', icon: Images, action: 'openLibrary' },
  { key: 'file', icon: FileSpreadsheet, action: 'openDocuments' },
];

function SelectionFailure({ failure }) {
  const { t } = useTranslation('statements');
  return (
    <Notice
      tone="medium"
      icon={TriangleAlert}
      title={t(`selection.${failure}.title`)}
      message={t(`selection.${failure}.message`)}
      action={
        failure !== 'unreadable' && (
          <Button
            variant="link"
            label={t('selection.settings')}
            onPress={() => Linking.openSettings()}
          />
        )
      }
    />
  );
}

/** The ways to add files to `selection`, the result of `useFileSelection`. */
export function FilePickers({ selection, disabled }) {
  const { t } = useTranslation('statements');
  const { files } = selection;
  return (
    <>
      <SectionTitle
        title={t(files.length > 0 ? 'new.addMore' : 'new.addFiles')}
        action={selection.isPicking && <ActivityIndicator />}
      />
      {selection.failure && <SelectionFailure failure={selection.failure} />}
      <ListGroup>
        {PICKERS.map(({ key, icon, action }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="info"
            title={t(`sources.${key}.title`)}
            subtitle={t(`sources.${key}.subtitle`)}
            disabled={disabled || files.length >= MAX_FILE_COUNT}
            onPress={selection[action]}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        {t('new.limits')}
      </AppText>
    </>
  );
}
