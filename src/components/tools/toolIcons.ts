import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import Nfc from 'lucide-react-native/icons/nfc';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Sun from 'lucide-react-native/icons/sun';
import type { RecordKind } from '@/types/record.types';

export const TOOL_ICONS: Record<RecordKind, LucideIcon> = {
  signal: RadioTower,
  sound: AudioLines,
  light: Sun,
  vibration: Activity,
  level: Crosshair,
  barometer: Gauge,
  nfc: Nfc,
};
