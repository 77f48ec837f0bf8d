import type { ReactNode } from 'react';

import { ReturnHome } from '@/components/shell/ReturnHome';

export default function NotFoundRoute(): ReactNode {
  return <ReturnHome />;
}
