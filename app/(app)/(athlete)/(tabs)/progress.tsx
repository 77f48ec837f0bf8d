import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressContent } from '@/components/progress/ProgressContent';
import { Button, Screen, TabHeader } from '@/components/ui';

export default function ProgressRoute(): ReactNode {
  const goalsButton = (
    <Button
      label="Goals"
      icon={Target}
      variant="secondary"
      isCompact
      onPress={() => router.navigate('/goals')}
    />
  );
  return (
    <Screen
      header={<TabHeader title="Progress" trailing={goalsButton} />}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <ProgressContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: 0 },
});
