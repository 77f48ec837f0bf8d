import type { LucideIcon } from 'lucide-react-native';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Leaf from 'lucide-react-native/icons/leaf';
import Zap from 'lucide-react-native/icons/zap';

import type { WorkoutFocus } from '@/logic/workout';
import type { ColorToken } from '@/theme';

export const FOCUS_DISPLAY: Record<
  WorkoutFocus,
  { label: string; icon: LucideIcon; color: ColorToken }
> = {
  jump: { label: 'Jump', icon: ChevronsUp, color: 'standing' },
  strength: { label: 'Strength', icon: Dumbbell, color: 'reach' },
  speed: { label: 'Speed', icon: Zap, color: 'sprint10' },
  recovery: { label: 'Low load', icon: Leaf, color: 'approach' },
};
