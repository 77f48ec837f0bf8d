import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { Metric } from '@/logic/metrics';

interface Tip {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

interface FramingGuide {
  pictureLabel: string;
  /** The first tip is repeated on the recording screen. */
  tips: [Tip, Tip, Tip];
}

const LANDING_TIP: Tip = {
  icon: Footprints,
  title: 'Land the way you took off',
  subtitle: 'Tucked knees make it read too high',
};

export const FRAMING_GUIDES: Record<Metric, FramingGuide> = {
  standing: {
    pictureLabel: 'An athlete jumps straight up, with the whole body and the floor in frame',
    tips: [
      {
        icon: Scan,
        title: 'Whole body and feet in frame',
        subtitle: 'Film from close to the floor',
      },
      {
        icon: Smartphone,
        title: 'Keep the phone still',
        subtitle: 'Slow motion is the most precise',
      },
      LANDING_TIP,
    ],
  },
  approach: {
    pictureLabel: 'An athlete runs up and jumps, with the takeoff and the landing in frame',
    tips: [
      {
        icon: Scan,
        title: 'Takeoff and landing in frame',
        subtitle: 'The run-up can start outside it',
      },
      {
        icon: Smartphone,
        title: 'Film from the side, phone still',
        subtitle: 'Low enough to see both feet',
      },
      LANDING_TIP,
    ],
  },
  reach: {
    pictureLabel: 'An athlete reaches up with one hand, with the feet and the floor in frame',
    tips: [
      {
        icon: Scan,
        title: 'Feet in frame, phone still',
        subtitle: 'Your feet are timed, not your hand',
      },
      {
        icon: Hand,
        title: 'Reach as high as you can',
        subtitle: 'Don’t hang on the rim or the net',
      },
      LANDING_TIP,
    ],
  },
  sprint10: {
    pictureLabel: 'An athlete sprints between two cones, filmed from beside the finish line',
    tips: [
      {
        icon: Scan,
        title: 'Start and finish in frame',
        subtitle: 'Phone sideways, and keep it still',
      },
      {
        icon: Flag,
        title: 'Film level with the finish line',
        subtitle: 'An angle shifts where you cross it',
      },
      { icon: Ruler, title: 'Measure the 10 m exactly', subtitle: 'Put a cone on each line' },
    ],
  },
};
