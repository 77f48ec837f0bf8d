import type { LucideIcon } from 'lucide-react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';

import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import type { ColorToken } from '@/theme';

export interface Topic {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  text: string;
}

export const DATA_TOPICS: Topic[] = [
  {
    icon: Smartphone,
    color: 'success',
    title: 'Video stays on your phone',
    text: 'Videos, stills and cards are never uploaded. A card leaves only when you share it.',
  },
  {
    icon: CloudUpload,
    title: 'Only numbers are sent',
    text: 'Submit sends the metric, the frame rate and your two frame numbers. Save adds a random ID, the time and your time zone.',
  },
  {
    icon: UserRound,
    title: 'Your account is private',
    text: 'We store your email, profile, results, goals, workouts and when you made a card. No other athlete can see them.',
  },
  {
    icon: CreditCard,
    title: 'The store takes the payment',
    text: 'We keep your plan, its end date and the store’s purchase reference, never your payment details.',
  },
];

export const METHOD_TOPICS: Topic[] = [
  {
    icon: METRIC_DISPLAY.reach.icon,
    color: 'reach',
    title: METRIC_DISPLAY.reach.name,
    text: 'Your standing reach plus your jump height.',
  },
  {
    icon: METRIC_DISPLAY.sprint10.icon,
    color: 'sprint10',
    title: METRIC_DISPLAY.sprint10.name,
    text: 'The time from your first movement until your torso crosses the line.',
  },
];

export const LIMIT_TOPICS: Topic[] = [
  {
    icon: Footprints,
    title: 'Landing changes the result',
    text: 'The formula assumes you land as you took off. Bent knees or flat feet add time, so the jump reads too high.',
  },
  {
    icon: Gauge,
    title: 'Edited video can mislead',
    text: 'A shared or edited copy may play at another speed. Use the original recording.',
  },
  {
    icon: Ruler,
    title: 'Compare like with like',
    text: 'Wall touches and timing gates give different numbers. Keep the same setup and follow your own trend.',
  },
];
