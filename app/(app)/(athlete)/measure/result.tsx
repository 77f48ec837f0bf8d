import type { ReactNode } from 'react';

import { ResultScreen } from '@/components/result/ResultScreen';
import { ReturnHome } from '@/components/shell/ReturnHome';
import { useMeasureFlow } from '@/hooks/measure/useMeasureFlow';

export default function ResultRoute(): ReactNode {
  const { attempt } = useMeasureFlow();
  if (!attempt) return <ReturnHome />;
  return <ResultScreen key={attempt.saveRequest.id} attempt={attempt} />;
}
