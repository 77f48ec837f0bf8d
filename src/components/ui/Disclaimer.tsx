import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

const ESTIMATE_DISCLAIMER =
  'Results are estimates for tracking your progress. They do not replace certified equipment or a professional assessment.';

export function Disclaimer({ text = ESTIMATE_DISCLAIMER }: { text?: string }): ReactNode {
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon icon={Info} color="textSecondary" size="sm" />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
