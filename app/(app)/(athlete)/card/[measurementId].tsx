import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CardScreen } from '@/components/card/CardScreen';

export default function CardRoute(): ReactNode {
  const { measurementId } = useLocalSearchParams<{ measurementId: string }>();
  return <CardScreen key={measurementId} measurementId={measurementId} />;
}
