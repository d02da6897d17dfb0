import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  CompanyTile,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SectionTitle,
} from '../../../components';

/** Lists each company or entry that was not added, then those that were. */
export function ResultStep({ header, batch, onDone }) {
  const { t } = useTranslation('watchlist');
  const { choices, namesByCode, match, creation } = batch;
  const { added, alreadyWatched, overLimit } = creation.data;
  const unresolvedEntries = match.data.items.filter(
    (entry, key) =>
      entry.outcome !== 'matched' &&
      !choices.some(choice => choice.entryKey === key),
  );

  const renderCompanies = creditCodes => (
    <ListGroup>
      {creditCodes.map(creditCode => {
        const name = namesByCode.get(creditCode);
        return (
          <ListRow
            key={creditCode}
            leading={
              <CompanyTile name={name} creditCode={creditCode} size={36} />
            }
            title={name}
            subtitle={creditCode}
          />
        );
      })}
    </ListGroup>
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
          {renderCompanies(overLimit)}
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
      {added.length > 0 && (
        <>
          <SectionTitle title={t('result.watching')} />
          {renderCompanies(added)}
        </>
      )}
    </Screen>
  );
}
