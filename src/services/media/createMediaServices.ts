import type { MediaServices } from './mediaServices';

export function createMediaServices(): MediaServices {
  return {};
}
