import type { MediaServices } from '@/services/media/mediaServices';

export function createDevMediaServices(): MediaServices {
  return {};
}
