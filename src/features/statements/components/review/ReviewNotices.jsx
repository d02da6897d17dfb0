import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Notice } from '../../../../components';
import { getErrorMessage } from '../../../../i18n';
import { listUnconfirmedCodes } from '../../utils/draft';

export function ReviewNotices({ statement, editing }) {
  const { t } = useTranslation('statements');
  const [isDiscarding, setIsDiscarding] = useState(false);
  const count = listUnconfirmedCodes(editing.draft, statement).length;

  function confirmDiscard() {
    setIsDiscarding(false);
    editing.discardEdits();
  }

  return (
    <>
      {editing.isRestored && (
        <Notice
          message={t('review.restored')}
          action={
            <Button
              variant="link"
              label={t('navigation:discard.confirm')}
              onPress={() => setIsDiscarding(true)}
            />
          }
        />
      )}
      {statement.excludedFiles.map(({ index, code }) => (
        <Notice
          key={`${index}/${code}`}
          tone="high"
          icon={FileX}
          title={t('review.excluded', { name: statement.fileNames[index] })}
          message={getErrorMessage({ code }, 'statements')}
        />
      ))}
      {/* Stays after the last confirmation, so that the rows do not move under the finger. */}
      {editing.draft.isUnitConfirmed &&
        statement.lineItems.some(item => item.needsConfirmation) && (
          <Notice
            tone={count > 0 ? 'medium' : 'low'}
            icon={count > 0 ? CircleAlert : undefined}
            title={
              count > 0
                ? t('review.unconfirmed', { count })
                : t('review.allConfirmed')
            }
            message={t('review.compareHint')}
          />
        )}
      <ConfirmDialog
        destructive
        visible={isDiscarding}
        title={t('navigation:discard.title')}
        confirmLabel={t('navigation:discard.confirm')}
        cancelLabel={t('navigation:discard.cancel')}
        onConfirm={confirmDiscard}
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
}
