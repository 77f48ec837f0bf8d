import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ResultScreen } from '@/components/result/ResultScreen';
import { useMeasureFlow } from '@/hooks/measure/useMeasureFlow';

export default function ResultRoute(): ReactNode {
  const { attempt } = useMeasureFlow();
  if (!attempt) return <Redirect href="/" />;
  return <ResultScreen key={attempt.saveRequest.id} attempt={attempt} />;
}
