import { useState } from 'react';

import {
  useCreateWatchesMutation,
  useMatchCompaniesMutation,
} from '../../../api';
import { useRequestPushPermission } from '../../notifications';
import { getInitialSelection } from '../matches';

/**
 * The state of adding a pasted list: `text`, then `match.data` with the
 * `selection` (`{name, entryKey}` by credit code), then `creation.data`.
 */
export function useAddMany() {
  const requestPushPermission = useRequestPushPermission();
  const [text, setText] = useState('');
  const [selection, setSelection] = useState(new Map());
  const [matchCompanies, match] = useMatchCompaniesMutation();
  const [createWatches, creation] = useCreateWatchesMutation();

  function changeText(nextText) {
    setText(nextText);
    match.reset();
    creation.reset();
  }

  async function matchText() {
    const { data } = await matchCompanies({ matchRequest: { text } });
    if (data) setSelection(getInitialSelection(data.items));
  }

  function toggleCompany({ creditCode, name }, entryKey) {
    setSelection(previousSelection => {
      const nextSelection = new Map(previousSelection);
      if (!nextSelection.delete(creditCode))
        nextSelection.set(creditCode, { name, entryKey });
      return nextSelection;
    });
  }

  async function watchSelection() {
    const { data } = await createWatches({
      batchWatchRequest: { companyCodes: [...selection.keys()] },
    });
    if (data?.added.length > 0) requestPushPermission();
  }

  return {
    text,
    selection,
    match,
    creation,
    changeText,
    matchText,
    toggleCompany,
    watchSelection,
  };
}
