import { useState } from 'react';

import { useRequestPushPermission } from '../../notifications';
import { watchlistApi } from '../api/watchlistApi';
import { getInitialChoices } from '../matches';

/**
 * The state of adding a pasted list: `text`, then `match.data` with the
 * `choices`, then `creation.data`.
 */
export function useWatchBatch() {
  const requestPushPermission = useRequestPushPermission();
  const [text, setText] = useState('');
  const [choices, setChoices] = useState([]);
  const [matchCompanies, match] = watchlistApi.useMatchCompaniesMutation();
  const [createWatches, creation] = watchlistApi.useCreateWatchesMutation();

  const namesByCode = new Map(
    choices.map(({ company }) => [company.creditCode, company.name]),
  );

  function changeText(nextText) {
    setText(nextText);
    match.reset();
    creation.reset();
  }

  async function matchText() {
    setChoices([]);
    const { data } = await matchCompanies({ matchRequest: { text } });
    if (data) setChoices(getInitialChoices(data.items));
  }

  // A choice belongs to its entry: one row's match does not settle another row.
  function findChoice({ creditCode }, entryKey) {
    return choices.find(
      choice =>
        choice.entryKey === entryKey &&
        choice.company.creditCode === creditCode,
    );
  }

  function toggleCompany(company, entryKey) {
    const existingChoice = findChoice(company, entryKey);
    setChoices(
      existingChoice
        ? choices.filter(choice => choice !== existingChoice)
        : [...choices, { entryKey, company }],
    );
  }

  async function watchSelection() {
    const { data } = await createWatches({
      batchWatchRequest: { companyCodes: [...namesByCode.keys()] },
    });
    if (data?.added.length > 0) requestPushPermission();
  }

  return {
    text,
    choices,
    namesByCode,
    findChoice,
    match,
    creation,
    changeText,
    matchText,
    toggleCompany,
    watchSelection,
  };
}
