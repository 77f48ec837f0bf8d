import type { ReactNode } from 'react';

import { Disclaimer } from '@/components/ui';

export function GuidanceDisclaimer(): ReactNode {
  return (
    <Disclaimer text="This plan is general guidance, not personal coaching or medical advice. Athletes under 18 should lift supervised by a qualified adult. Stop if anything hurts." />
  );
}
