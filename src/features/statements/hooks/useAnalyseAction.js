import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showErrorToast } from '../../../components';
import { statementsApi } from '../api/statementsApi';
import { createUpdate } from '../utils/draft';

/** `editing` is the result of `useStatementDraft`, with a valid draft. */
export function useAnalyseAction(statementId, editing) {
  const { t } = useTranslation('statements');
  const navigation = useNavigation();
  const [updateStatement] = statementsApi.useUpdateStatementMutation();
  const [analyseStatement] = statementsApi.useAnalyseStatementMutation();
  const [isSaving, setIsSaving] = useState(false);

  async function saveAndAnalyse() {
    const statementUpdate = createUpdate(editing.draft);
    Keyboard.dismiss();
    setIsSaving(true);
    try {
      await updateStatement({ statementId, statementUpdate }).unwrap();
      await analyseStatement({ statementId }).unwrap();
      editing.markSaved();
      if (navigation.isFocused())
        navigation.navigate('StatementAnalysis', { statementId });
    } catch (error) {
      showErrorToast({
        message: t('review.failed'),
        error,
        namespace: 'statements',
      });
    }
    setIsSaving(false);
  }

  return { saveAndAnalyse, isSaving };
}
