import { useEffect, useState } from 'react';

import { normalizeQuery } from '../query';

const DEBOUNCE_MS = 400;

/**
 * Holds the input's `text` and its normalized `query`. `isSettled` becomes true
 * after the debounce, or at once with `submitText`.
 */
export function useSearchInput(initialText = '') {
  const [text, setText] = useState(initialText);
  const query = normalizeQuery(text);
  const [settledQuery, setSettledQuery] = useState(query);
  const [appliedInitialText, setAppliedInitialText] = useState(initialText);

  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  function submitText(submittedText) {
    setText(submittedText);
    setSettledQuery(normalizeQuery(submittedText));
  }

  if (initialText !== appliedInitialText) {
    setAppliedInitialText(initialText);
    submitText(initialText);
  }

  return {
    text,
    query,
    isSettled: query === settledQuery,
    setText,
    submitText,
  };
}
