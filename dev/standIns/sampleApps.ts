import type {LucideIcon} from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Play from 'lucide-react-native/icons/play';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trophy from 'lucide-react-native/icons/trophy';

export interface SampleApp {
  name: string;
  arabicName: string;
  icon: LucideIcon;
  color: string;
}

/** Fictional apps. */
export const SAMPLE_APPS: readonly SampleApp[] = [
  {name: 'Arcade', arabicName: 'ألعاب', icon: Gamepad2, color: '#7450d6'},
  {name: 'Chatter', arabicName: 'دردشة', icon: MessageCircle, color: '#1e9e57'},
  {name: 'Clips', arabicName: 'مقاطع', icon: Clapperboard, color: '#3d4351'},
  {name: 'Feed', arabicName: 'منشورات', icon: Heart, color: '#d6407f'},
  {name: 'Headlines', arabicName: 'عناوين', icon: Newspaper, color: '#c2571a'},
  {name: 'Inbox', arabicName: 'بريد', icon: Mail, color: '#2474d8'},
  {name: 'Market', arabicName: 'سوق', icon: ShoppingBag, color: '#b8820b'},
  {name: 'Moments', arabicName: 'لحظات', icon: Camera, color: '#a23fbd'},
  {name: 'Scores', arabicName: 'نتائج', icon: Trophy, color: '#0f8b8d'},
  {name: 'Stream', arabicName: 'بث', icon: Play, color: '#d63a34'},
];
