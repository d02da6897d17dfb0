import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';

import {
  AppText,
  Button,
  Card,
  ConfirmDialog,
  ListGroup,
  ListRow,
  Notice,
  OfflineBanner,
  Screen,
  SectionTitle,
} from '../../../../components';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useIdempotencyKey } from '../../../../hooks/useIdempotencyKey';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useCompanyProfile } from '../../../companies';
import { CompanyHeading } from '../../../reports/components/CompanyHeading';
import { statementsApi } from '../../api/statementsApi';
import { useFileSelection } from '../../hooks/useFileSelection';
import { useStatementUpload } from '../../hooks/useStatementUpload';
import { getLastFullYear } from '../../utils/periods';
import { showError } from '../../utils/showError';
import { MAX_FILE_COUNT } from '../../utils/uploadLimits';
import { SelectedFiles } from './SelectedFiles';
import { UploadActions } from './UploadActions';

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

export function SourceStep({
  header,
  creditCode,
  selectedName,
  onChangeCompany,
}) {
  const { t } = useTranslation('statements');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { profile } = useCompanyProfile(creditCode, {
    refetchOnMountOrArgChange: false,
  });
  const selection = useFileSelection();
  const upload = useStatementUpload();
  const getIdempotencyKey = useIdempotencyKey();
  const [createStatement, creation] =
    statementsApi.useCreateStatementMutation();
  const [statementId, setStatementId] = useState(null);
  const { files } = selection;
  const discardDialogProps = useDiscardGuard(files.length > 0 && !statementId);
  const isBusy =
    upload.progress !== null || creation.isLoading || selection.isPicking;

  // An effect, so that the discard guard is already inactive.
  useEffect(() => {
    if (statementId) navigation.replace('StatementReview', { statementId });
  }, [navigation, statementId]);

  async function startManualEntry() {
    const request = { companyCode: creditCode, period: getLastFullYear() };
    const { data, error } = await createStatement({
      statementRequest: request,
      'Idempotency-Key': getIdempotencyKey(request),
    });
    if (error) showError(t('new.failed'), error);
    else setStatementId(data.id);
  }

  async function startUpload() {
    const statement = await upload.uploadFiles(creditCode, files);
    if (statement) setStatementId(statement.id);
  }

  return (
    <Screen
      scroll
      header={header}
      footer={
        files.length > 0 && (
          <UploadActions
            files={files}
            upload={upload}
            disabled={isBusy}
            onUpload={startUpload}
          />
        )
      }
    >
      {!isOnline && <OfflineBanner message={t('new.offline')} />}
      <Card>
        <CompanyHeading
          name={selectedName ?? profile?.name ?? creditCode}
          creditCode={creditCode}
          trailing={
            <Button
              variant="link"
              label={t('new.changeCompany')}
              disabled={isBusy}
              onPress={onChangeCompany}
            />
          }
        />
      </Card>
      {files.length > 0 && (
        <SelectedFiles
          files={files}
          disabled={isBusy}
          onRemove={selection.removeFile}
        />
      )}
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
            disabled={!isOnline || isBusy || files.length >= MAX_FILE_COUNT}
            onPress={selection[action]}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        {t('new.limits')}
      </AppText>
      <SectionTitle title={t('new.withoutFiles')} />
      <ListGroup>
        <ListRow
          icon={Keyboard}
          tone="brand"
          title={t(files.length > 0 ? 'typeInstead' : 'sources.manual.title')}
          subtitle={t('sources.manual.subtitle')}
          trailing={creation.isLoading && <ActivityIndicator />}
          disabled={!isOnline || isBusy}
          onPress={startManualEntry}
        />
      </ListGroup>
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  );
}
