import { useEffect } from 'react';

import { useRecentList } from '../../../hooks/useRecentList';

/**
 * Items are `{id: creditCode, name, viewedAt}`. Status and risk are not stored,
 * since Home could not show that they are out of date.
 */
export function useRecentCompanies() {
  return useRecentList('recent-companies');
}

/** Adds `company`, once it is defined, to the recently viewed companies. */
export function useRecordCompanyView(company) {
  const { addItem } = useRecentCompanies();
  const { creditCode, name } = company ?? {};
  useEffect(() => {
    if (creditCode) {
      addItem({ id: creditCode, name, viewedAt: Date.now() });
    }
  }, [addItem, creditCode, name]);
}
