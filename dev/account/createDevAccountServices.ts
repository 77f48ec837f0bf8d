import type { AccountServices } from '@/services/account/accountServices';

export function createDevAccountServices(): AccountServices {
  return {};
}
