import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const messageTones = {
  info: { icon: Info, tone: 'muted' },
  success: { icon: CircleCheck, tone: 'success' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  danger: { icon: CircleAlert, tone: 'danger' },
} as const;

export type MessageTone = keyof typeof messageTones;
