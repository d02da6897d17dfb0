import Building2 from 'lucide-react-native/icons/building-2';
import Hash from 'lucide-react-native/icons/hash';
import User from 'lucide-react-native/icons/user';

const CODE_KINDS = ['credit_code', 'stock_code'];
const PERSON_KINDS = ['representative', 'officer', 'shareholder'];

export function isPersonMatch(matchKind) {
  return PERSON_KINDS.includes(matchKind);
}

export function getMatchIcon(matchKind) {
  if (CODE_KINDS.includes(matchKind)) return Hash;
  return isPersonMatch(matchKind) ? User : Building2;
}
