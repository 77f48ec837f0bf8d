import type { AccountServices } from './accountServices';

export function createAccountServices(): AccountServices {
  return {};
}
