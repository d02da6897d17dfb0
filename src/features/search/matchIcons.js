import Building2 from 'lucide-react-native/icons/building-2';
import Hash from 'lucide-react-native/icons/hash';
import User from 'lucide-react-native/icons/user';

const MATCH_ICONS = {
  credit_code: Hash,
  stock_code: Hash,
  representative: User,
  officer: User,
  shareholder: User,
};

export function getMatchIcon(matchKind) {
  return MATCH_ICONS[matchKind] ?? Building2;
}
