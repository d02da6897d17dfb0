import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  Notice,
  ScreenHeader,
  SegmentedControl,
  showToast,
} from '../../../components';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { useWatchActions, useWatchList } from '../../monitoring';
import { CompanyPicker } from '../../search';
import { PasteStep } from '../components/PasteStep';
import { ResultStep } from '../components/ResultStep';
import { ReviewStep } from '../components/ReviewStep';
import { useWatchBatch } from '../hooks/useWatchBatch';
import { createStyles } from './AddWatchesScreen.styles';

const MODES = ['many', 'single'];

export function AddWatchesScreen({ navigation }) {
  const { t } = useTranslation('watchlist');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { data: watchList } = useWatchList();
  const { watchCompany, isPending } = useWatchActions();
  const batch = useWatchBatch();
  const [mode, setMode] = useState(MODES[0]);
  const hasUnsavedText = batch.text.trim() !== '' && !batch.creation.data;
  const dialogProps = useDiscardGuard(hasUnsavedText);

  async function addCompany({ creditCode }) {
    if (!isOnline) {
      showToast({ type: 'info', message: t('add.offline') });
      return;
    }
    if (isPending || !(await watchCompany(creditCode))) return;
    if (hasUnsavedText) setMode('many');
    else navigation.goBack();
  }

  const header = (
    <>
      <ScreenHeader
        title={t('add.title')}
        subtitle={
          watchList &&
          t('list.watched', {
            total: watchList.items.length,
            limit: watchList.limit,
          })
        }
        onBack={() => navigation.goBack()}
      />
      {!batch.match.data && (
        <SegmentedControl
          label={t('add.title')}
          options={MODES.map(value => ({ value, label: t(`add.${value}`) }))}
          value={mode}
          onChange={setMode}
          style={styles.modes}
        />
      )}
    </>
  );

  function renderStep() {
    if (batch.creation.data) {
      return (
        <ResultStep
          header={header}
          batch={batch}
          onDone={() => navigation.goBack()}
        />
      );
    }
    if (batch.match.data)
      return <ReviewStep header={header} batch={batch} watchList={watchList} />;
    if (mode === 'single')
      return (
        <CompanyPicker header={header} onSelect={addCompany}>
          <Notice message={t('add.searchHint')} />
        </CompanyPicker>
      );
    return <PasteStep header={header} batch={batch} />;
  }

  return (
    <>
      {renderStep()}
      <ConfirmDialog {...dialogProps} />
    </>
  );
}
