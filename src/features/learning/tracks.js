import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Images from 'lucide-react-native/icons/images';
import Newspaper from 'lucide-react-native/icons/newspaper';

export const TRACK_ICONS = {
  news: Newspaper,
  newcomer: BookOpen,
  expert: GraduationCap,
  picture: Images,
};

export const TABS = [...Object.keys(TRACK_ICONS), 'live'];

export const isCourse = track => track === 'newcomer' || track === 'expert';

export const hasGallery = ({ track, images }) =>
  track === 'picture' && images.length > 0;
