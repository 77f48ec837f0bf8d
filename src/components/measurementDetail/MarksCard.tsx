import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText, Card, Row } from '@/components/ui';
import type { MeasurementInput } from '@/logic/measurement';
import { isSprint } from '@/logic/metrics';
import { useColors } from '@/store/ThemeContext';

const JUMP_MARKS = { startName: 'Takeoff', endName: 'Landing', path: 'M5 32Q36 -24 67 32' };
const SPRINT_MARKS = { startName: 'Start', endName: 'Finish', path: 'M5 32H67' };

interface MarkProps {
  name: string;
  frameIndex: number;
  align: 'left' | 'right';
}

function Mark({ name, frameIndex, align }: MarkProps): ReactNode {
  return (
    <View accessible aria-label={`${name}: frame ${frameIndex}`} style={styles.mark}>
      <AppText variant="caption" color="textSecondary" align={align}>
        {name} frame
      </AppText>
      <AppText variant="number" align={align}>
        {frameIndex}
      </AppText>
    </View>
  );
}

/** The two marked frames, joined by the athlete's path between them. */
export function MarksCard({ input }: { input: MeasurementInput }): ReactNode {
  const color = useColors()[input.metric];
  const { startName, endName, path } = isSprint(input.metric) ? SPRINT_MARKS : JUMP_MARKS;
  return (
    <Card>
      <Row gap="xs">
        <Mark name={startName} frameIndex={input.frameStart} align="left" />
        <Svg aria-hidden width={72} height={40}>
          <Path
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray="0.1 6"
          />
          <Circle cx={5} cy={32} r={4} fill={color} />
          <Circle cx={67} cy={32} r={4} fill={color} />
        </Svg>
        <Mark name={endName} frameIndex={input.frameEnd} align="right" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { flex: 1 },
});
