import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomActionBar,
  Button,
  OfflineBanner,
  Screen,
} from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useAnalyseAction } from '../../hooks/useAnalyseAction';
import {
  BLANK_ROW,
  declareUnit,
  findBlocker,
  updateRow,
} from '../../utils/draft';
import { AccountSheet } from './AccountSheet';
import { CurrencySheet } from './CurrencySheet';
import { LineItemTable } from './LineItemTable';
import { PeriodSheet } from './PeriodSheet';
import { ReviewNotices } from './ReviewNotices';
import { StatementSettings } from './StatementSettings';
import { UnitQuestion, UnitSheet } from './UnitChoice';

/** `editing` is the result of `useStatementDraft`. */
export function StatementEditor({
  header,
  statement,
  accounts,
  cachedAt,
  editing,
}) {
  const { t } = useTranslation('statements');
  const isOnline = useIsOnline();
  const { saveAndAnalyse, isSaving } = useAnalyseAction(statement.id, editing);
  const [openSheetName, setOpenSheetName] = useState(null);
  const [addedCode, setAddedCode] = useState(null);
  const { draft, updateDraft } = editing;
  const unlistedAccounts = accounts.filter(({ code }) => !draft.rows[code]);
  const blocker = isOnline ? findBlocker(draft, statement) : { key: 'offline' };

  const getSheetProps = name => ({
    visible: openSheetName === name,
    onClose: () =>
      setOpenSheetName(current => (current === name ? null : current)),
  });

  function applyChoice(transform) {
    updateDraft(transform);
    setOpenSheetName(null);
  }

  function addItem(code) {
    setAddedCode(code);
    applyChoice(current => updateRow(current, code, BLANK_ROW));
  }

  const unitProps = {
    draft,
    statement,
    accounts,
    onSelect: unit =>
      applyChoice(current => declareUnit(current, statement, unit)),
  };

  const actions = (
    <BottomActionBar
      note={blocker && t(`blockers.${blocker.key}`, { count: blocker.count })}
    >
      <Button
        label={t('review.analyse')}
        icon={ChartNoAxesColumn}
        disabled={blocker !== null}
        loading={isSaving}
        onPress={saveAndAnalyse}
      />
    </BottomActionBar>
  );

  return (
    <Screen
      scroll
      header={header}
      footer={actions}
      pointerEvents={isSaving ? 'none' : 'auto'}
    >
      {cachedAt !== null && <OfflineBanner asOf={cachedAt} />}
      <ReviewNotices statement={statement} editing={editing} />
      {!draft.isUnitConfirmed && <UnitQuestion {...unitProps} />}
      <StatementSettings draft={draft} onOpen={setOpenSheetName} />
      <LineItemTable
        statement={statement}
        accounts={accounts}
        draft={draft}
        addedCode={addedCode}
        updateDraft={updateDraft}
      />
      {unlistedAccounts.length > 0 && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('review.addItem')}
          onPress={() => setOpenSheetName('account')}
        />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('review.typingHint')}
      </AppText>
      <UnitSheet {...getSheetProps('unit')} {...unitProps} />
      <PeriodSheet
        {...getSheetProps('period')}
        period={draft.period}
        onSelect={period => applyChoice(current => ({ ...current, period }))}
      />
      <CurrencySheet
        {...getSheetProps('currency')}
        currency={draft.currency}
        onSelect={currency =>
          applyChoice(current => ({ ...current, currency }))
        }
      />
      <AccountSheet
        {...getSheetProps('account')}
        accounts={unlistedAccounts}
        onSelect={addItem}
      />
    </Screen>
  );
}
