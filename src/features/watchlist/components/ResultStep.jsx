import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SectionTitle,
} from '../../../components';

/** States what was added, and lists each company or entry that was not. */
export function ResultStep({ header, batch, onDone }) {
  const { t } = useTranslation('watchlist');
  const { choices, namesByCode, match, creation } = batch;
  const { added, alreadyWatched, overLimit } = creation.data;
  const unresolvedEntries = match.data.items.filter(
    (entry, key) =>
      entry.outcome !== 'matched' &&
      !choices.some(choice => choice.entryKey === key),
  );

  const footer = (
    <BottomActionBar>
      <Button label={t('common:actions.done')} onPress={onDone} />
    </BottomActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      <Notice
        tone={added.length > 0 ? 'low' : 'neutral'}
        icon={added.length > 0 ? CircleCheck : undefined}
        title={t('result.added', { count: added.length })}
        message={
          alreadyWatched.length > 0 &&
          t('result.alreadyWatched', { total: alreadyWatched.length })
        }
      />
      {overLimit.length > 0 && (
        <>
          <Notice
            tone="medium"
            title={t('monitoring:errors.watch_list_full')}
            message={t('result.overLimit', { total: overLimit.length })}
          />
          <ListGroup>
            {overLimit.map(code => (
              <ListRow
                key={code}
                title={namesByCode.get(code)}
                subtitle={code}
              />
            ))}
          </ListGroup>
        </>
      )}
      {unresolvedEntries.length > 0 && (
        <>
          <SectionTitle title={t('result.unresolved')} />
          <ListGroup>
            {unresolvedEntries.map(({ name, code, outcome }, index) => (
              <ListRow
                key={index}
                title={name ?? code}
                subtitle={t(`groups.${outcome}`)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
