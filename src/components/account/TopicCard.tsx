import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconTile, Row } from '@/components/ui';
import { spacing } from '@/theme';

import type { Topic } from './aboutTopics';

export function TopicCard({ topics }: { topics: Topic[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {topics.map(({ icon, color, title, text }) => (
        <Row key={title} accessible gap="md" align="flex-start">
          <IconTile icon={icon} color={color} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {text}
            </AppText>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  text: { flex: 1 },
});
