import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScreenHeader } from '@/components/ui';
import { LogHistoryList } from '@/components/workouts/history/LogHistoryList';

export default function LogHistoryRoute(): ReactNode {
  return (
    <Screen
      header={<ScreenHeader title="All logs" />}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <LogHistoryList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
});
