import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Award from 'lucide-react-native/icons/award';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import BookCheck from 'lucide-react-native/icons/book-check';
import Boxes from 'lucide-react-native/icons/boxes';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Copyright from 'lucide-react-native/icons/copyright';
import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Gavel from 'lucide-react-native/icons/gavel';
import GitFork from 'lucide-react-native/icons/git-fork';
import Globe from 'lucide-react-native/icons/globe';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link2 from 'lucide-react-native/icons/link-2';
import ListX from 'lucide-react-native/icons/list-x';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Network from 'lucide-react-native/icons/network';
import Newspaper from 'lucide-react-native/icons/newspaper';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import Receipt from 'lucide-react-native/icons/receipt';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Ship from 'lucide-react-native/icons/ship';
import Signature from 'lucide-react-native/icons/signature';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Star from 'lucide-react-native/icons/star';
import Swords from 'lucide-react-native/icons/swords';
import Tag from 'lucide-react-native/icons/tag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Waypoints from 'lucide-react-native/icons/waypoints';

const TAB_ICONS = {
  basic: FileText,
  risk: ShieldAlert,
  ownership: Network,
  operations: Briefcase,
  intellectual_property: Lightbulb,
  history: RotateCcwClock,
};

const DIMENSION_ICONS = {
  business_registration: Building2,
  legal_representative: UserRound,
  officers: Users,
  branches: GitFork,
  head_office: Building2,
  annual_reports: CalendarDays,
  contact_details: Phone,
  listing_details: ChartColumn,
  financial_summaries: ChartColumn,
  taxpayer_qualifications: Receipt,
  core_team: Users,
  dishonest_debtors: UserX,
  enforcements: Landmark,
  abnormal_operations: TriangleAlert,
  administrative_penalties: Gavel,
  serious_violations: OctagonAlert,
  litigation: Scale,
  case_filings: Scale,
  court_hearings: CalendarDays,
  court_notices: Megaphone,
  service_notices: Megaphone,
  pre_litigation_mediations: Handshake,
  consumption_restrictions: Ban,
  terminated_enforcements: Landmark,
  exit_restrictions: Ban,
  equity_freezes: Snowflake,
  judicial_auctions: Gavel,
  environmental_penalties: Leaf,
  tax_arrears: Receipt,
  tax_violations: Receipt,
  abnormal_taxpayers: Receipt,
  equity_pledges: Lock,
  stock_pledges: Lock,
  chattel_mortgages: Lock,
  land_mortgages: MapPin,
  external_guarantees: Handshake,
  debt_defaults: HandCoins,
  shareholders: Users,
  top_shareholders: ChartPie,
  outbound_investments: GitFork,
  equity_structure: Layers,
  relationship_graph: Waypoints,
  actual_controllers: Crown,
  beneficial_owners: UserRoundCheck,
  controlled_companies: Building2,
  group_members: Boxes,
  officer_external_roles: Briefcase,
  suspected_affiliates: Link2,
  related_party_risks: Waypoints,
  former_outbound_investments: GitFork,
  tenders_and_bids: Megaphone,
  financing_history: HandCoins,
  products: Package,
  land_purchases: MapPin,
  qualification_certificates: BadgeCheck,
  administrative_licenses: BadgeCheck,
  tax_ratings: Receipt,
  suppliers: Package,
  customers: Handshake,
  news: Newspaper,
  honors: Award,
  trademarks: Tag,
  software_copyrights: Copyright,
  work_copyrights: Copyright,
  website_filings: Globe,
  intellectual_property_pledges: Lock,
  social_insurance: HeartPulse,
  labor_arbitrations: HardHat,
  bankruptcy_cases: TrendingDown,
  liquidations: TrendingDown,
  cancellation_filings: FileX,
  simplified_cancellations: FileX,
  capital_reduction_notices: TrendingDown,
  disciplinary_listings: ListX,
  investment_events: TrendingUp,
  business_lines: LayoutGrid,
  competitors: Swords,
  bonds: ScrollText,
  credit_ratings: Star,
  financial_leases: KeyRound,
  spot_checks: ClipboardCheck,
  customs_registrations: Ship,
  job_postings: UserSearch,
  company_announcements: Megaphone,
  standards: BookCheck,
  equity_changes: ArrowLeftRight,
  former_names: Signature,
  former_legal_representatives: UserRound,
  former_shareholders: Users,
  former_officers: Users,
  removed_dishonest_debtors: UserX,
  closed_enforcements: Landmark,
  removed_abnormal_operations: TriangleAlert,
  removed_serious_violations: OctagonAlert,
  removed_administrative_penalties: Gavel,
  lifted_consumption_restrictions: Ban,
  lifted_equity_freezes: Snowflake,
  released_equity_pledges: Lock,
};

export function getTabIcon(tab) {
  return TAB_ICONS[tab] ?? FileText;
}

/** Returns the dimension's own icon, or else the icon of its tab. */
export function getDimensionIcon({ key, tab }) {
  return DIMENSION_ICONS[key] ?? getTabIcon(tab);
}
