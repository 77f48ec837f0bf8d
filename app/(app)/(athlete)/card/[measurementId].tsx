import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CardScreen } from '@/components/card/CardScreen';
import { ReturnHome } from '@/components/shell/ReturnHome';
import { documentIdSchema } from '@/logic/documentId';

export default function CardRoute(): ReactNode {
  const measurementId = documentIdSchema.safeParse(useLocalSearchParams().measurementId).data;
  if (!measurementId) return <ReturnHome />;
  return <CardScreen key={measurementId} measurementId={measurementId} />;
}
