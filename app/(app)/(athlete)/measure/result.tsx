import type { ReactNode } from 'react';

import { ReturnHome } from '@/components/capture/ReturnHome';
import { ResultScreen } from '@/components/result/ResultScreen';
import { useMeasureFlow } from '@/hooks/measure/useMeasureFlow';

export default function ResultRoute(): ReactNode {
  const { attempt } = useMeasureFlow();
  if (!attempt) return <ReturnHome />;
  return <ResultScreen key={attempt.saveRequest.id} attempt={attempt} />;
}
