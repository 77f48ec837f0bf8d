import type { Position, Sport } from '@/logic/profile';

export const SPORT_LABELS: Record<Sport, string> = {
  volleyball: 'Volleyball',
  basketball: 'Basketball',
};

export const POSITION_LABELS: Record<Position, string> = {
  setter: 'Setter',
  outside_hitter: 'Outside hitter',
  opposite: 'Opposite',
  middle_blocker: 'Middle blocker',
  libero: 'Libero',
  point_guard: 'Point guard',
  shooting_guard: 'Shooting guard',
  small_forward: 'Small forward',
  power_forward: 'Power forward',
  center: 'Center',
};
