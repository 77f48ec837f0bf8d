import type { Plan } from '@/logic/entitlement';

export const PLAN_LABELS: Record<Plan, { name: string; period: string }> = {
  annual: { name: 'Annual', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
  weekly: { name: 'Weekly', period: 'week' },
};
