import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';

export const HOME_TABS = [
  { routeName: 'index', label: 'Discover', icon: Compass },
  { routeName: 'generate', label: 'Generate', icon: Zap },
  { routeName: 'library', label: 'Library', icon: Bookmark },
  { routeName: 'calendar', label: 'Calendar', icon: CalendarDays },
  { routeName: 'profile', label: 'Profile', icon: UserRound },
];
