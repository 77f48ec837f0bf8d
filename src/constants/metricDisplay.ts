import type { LucideIcon } from 'lucide-react-native';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Hand from 'lucide-react-native/icons/hand';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { Metric } from '@/logic/metrics';

export const METRIC_DISPLAY: Record<Metric, { name: string; shortName: string; icon: LucideIcon }> =
  {
    standing: { name: 'Standing jump', shortName: 'Standing', icon: ArrowUpFromLine },
    approach: { name: 'Approach jump', shortName: 'Approach', icon: TrendingUp },
    reach: { name: 'Max reach', shortName: 'Reach', icon: Hand },
    sprint10: { name: '10 m sprint', shortName: 'Sprint', icon: Timer },
  };
