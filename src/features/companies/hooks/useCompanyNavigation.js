import { useNavigation } from '@react-navigation/native';

import { getLinkedPerson } from '../persons';

/**
 * Returns the actions that open the records of `company` and other companies.
 * `cachedAt` is the time of the offline data that the caller displays.
 */
export function useCompanyNavigation(company, cachedAt = null) {
  const navigation = useNavigation();
  const { creditCode, name: companyName } = company;

  function openRecord(dimension, record) {
    const { key, tab, label, severity, titleField, statusField, fields } =
      dimension;
    navigation.push('RecordDetail', {
      creditCode,
      companyName,
      dimension: key,
      itemId: record.itemId,
      record,
      person: getLinkedPerson(company, dimension, record),
      description: {
        key,
        tab,
        label,
        severity,
        titleField,
        statusField,
        fields,
      },
      cachedAt,
    });
  }

  return {
    openRecord,
    openRecordList: dimension =>
      navigation.push('DimensionRecords', {
        creditCode,
        dimension: dimension.key,
      }),
    openPerson: person => navigation.push('Person', person),
    openCompany: linkedCreditCode =>
      navigation.push('CompanyProfile', { creditCode: linkedCreditCode }),
  };
}
