import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  Card,
  CompanyHeading,
  ConfirmDialog,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
  SectionTitle,
  showErrorToast,
} from '../../../../components';
import { useCachedQuery } from '../../../../hooks/useCachedQuery';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useIdempotencyKey } from '../../../../hooks/useIdempotencyKey';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { statementsApi } from '../../api/statementsApi';
import { useFileSelection } from '../../hooks/useFileSelection';
import { useStatementUpload } from '../../hooks/useStatementUpload';
import { getLastFullYear } from '../../utils/periods';
import { FilePickers } from './FilePickers';
import { SelectedFiles } from './SelectedFiles';
import { UploadActions } from './UploadActions';

/** `company` is `{creditCode, name}`; without `name`, the profile supplies it. */
export function SourceStep({ header, company, onChangeCompany }) {
  const { t } = useTranslation('statements');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { creditCode } = company;
  const { data: profile } = useCachedQuery(
    statementsApi.endpoints.getCompany,
    { creditCode },
    {
      refetchOnMountOrArgChange: false,
      skip: Boolean(company.name),
    },
  );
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
    if (error)
      showErrorToast({
        message: t('new.failed'),
        error,
        namespace: 'statements',
      });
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
          name={company.name ?? profile?.name ?? creditCode}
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
      <FilePickers selection={selection} disabled={!isOnline || isBusy} />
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
