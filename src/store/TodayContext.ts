import { createContext } from 'react';

import type { LocalDate } from '@/logic/dates';

export const TodayContext = createContext<LocalDate | null>(null);
