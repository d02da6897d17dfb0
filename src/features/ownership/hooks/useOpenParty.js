import { useNavigation } from '@react-navigation/native';

/** Returns a function that gives a party's press handler, or undefined if it has no page. */
export function useOpenParty() {
  const navigation = useNavigation();
  return function getOpenHandler({ creditCode, person }) {
    if (person) return () => navigation.push('Person', person);
    if (!creditCode) return undefined;
    return () => navigation.push('CompanyProfile', { creditCode });
  };
}
