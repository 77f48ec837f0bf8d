import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '@/components/ui';
import { AXIS_LABEL_GAP, type ChartLayout } from '@/logic/progress/chartLayout';
import { estimateLabelWidth, getLabelHeight } from '@/logic/progress/geometry';

const ARROW_ICONS = { up: ArrowUp, down: ArrowDown };

/** Native text instead of SVG text, which ignores the system text size. */
export function ChartLabels({ layout }: { layout: ChartLayout }): ReactNode {
  const { size, plot, valueTicks, timeTicks, labels } = layout;
  return (
    <>
      {valueTicks.map(({ y, label }) => (
        <AppText
          key={label}
          variant="numberCaption"
          color="textSecondary"
          align="right"
          style={[
            styles.label,
            { top: y - getLabelHeight(size) / 2, width: plot.left - AXIS_LABEL_GAP },
          ]}
        >
          {label}
        </AppText>
      ))}
      {timeTicks.map(({ x, label }) => {
        const width = 2 * estimateLabelWidth(label.length, size);
        return (
          <AppText
            key={x}
            variant="numberCaption"
            color="textSecondary"
            align="center"
            style={[
              styles.label,
              { top: plot.bottom + AXIS_LABEL_GAP, left: x - width / 2, width },
            ]}
          >
            {label}
          </AppText>
        );
      })}
      {labels.map(({ kind, text, arrow, align, top, left, right }) => {
        const color = kind === 'goal' ? 'success' : 'textSecondary';
        const position = align === 'left' ? { top, left } : { top, right: size.width - right };
        return (
          <Row key={text} gap="xs" style={[styles.label, position]}>
            {arrow && <Icon icon={ARROW_ICONS[arrow]} color={color} size="sm" />}
            <AppText variant="numberCaption" color={color}>
              {text}
            </AppText>
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
