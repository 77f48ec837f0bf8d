import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';

import { BrandMark } from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { formatLocalDate } from '@/logic/dateFormat';
import { getMeasurementValue, type Measurement } from '@/logic/measurement';
import { formatMetricValue, formatValueWithUnit, getMetricUnit } from '@/logic/valueFormat';
import { ThemeContext } from '@/store/ThemeContext';
import { darkColors, fontFamily } from '@/theme';

import { CARD_SIZE, toPoints } from './cardLayout';
import { CardPicture } from './CardPicture';

/** The exported image must not depend on the phone's text size. */
function CardText(props: TextProps): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}

interface Props {
  ref: Ref<View>;
  measurement: Measurement;
  stillUri: string | null;
}

/** The view that is exported as the card's image. */
export function ShareCard({ ref, measurement, stillUri }: Props): ReactNode {
  const { metric, isPR, localDate } = measurement;
  const value = getMeasurementValue(measurement);
  const metricName = METRIC_DISPLAY[metric].name;
  const date = formatLocalDate(localDate, 'd MMMM yyyy');
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={`Card: ${metricName}, ${formatValueWithUnit(metric, value)}, ${date}`}
      style={styles.card}
    >
      <CardPicture metric={metric} stillUri={stillUri} />
      <View style={[styles.topBar, { backgroundColor: darkColors[metric] }]} />
      <View style={styles.details}>
        {isPR && (
          <View style={[styles.row, styles.recordBadge]}>
            <Trophy color={darkColors.personalRecord} size={toPoints(48)} />
            <CardText style={styles.recordText}>Personal record</CardText>
          </View>
        )}
        <View style={[styles.row, styles.valueRow]}>
          <CardText style={styles.value}>{formatMetricValue(metric, value)}</CardText>
          <CardText style={styles.unit}>{getMetricUnit(metric)}</CardText>
        </View>
        <CardText style={[styles.metricName, { color: darkColors[metric] }]}>{metricName}</CardText>
        <View style={[styles.row, styles.footer]}>
          <CardText style={styles.date}>{date}</CardText>
          <ThemeContext value={darkColors}>
            <BrandMark size={toPoints(68)} />
          </ThemeContext>
          <CardText style={styles.brandName}>Leapmark</CardText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, backgroundColor: darkColors.background },
  topBar: { position: 'absolute', width: '100%', height: toPoints(20) },
  details: { position: 'absolute', left: toPoints(78), right: toPoints(78), bottom: toPoints(72) },
  row: { flexDirection: 'row', alignItems: 'center', gap: toPoints(16) },
  recordBadge: {
    alignSelf: 'flex-start',
    height: toPoints(88),
    paddingHorizontal: toPoints(32),
    borderRadius: toPoints(44),
    backgroundColor: darkColors.surfaceRaised,
  },
  recordText: {
    fontFamily: fontFamily.semibold,
    fontSize: toPoints(42),
    color: darkColors.personalRecord,
  },
  valueRow: { alignItems: 'baseline' },
  value: {
    fontFamily: fontFamily.numberBold,
    fontSize: toPoints(264),
    lineHeight: toPoints(300),
    letterSpacing: toPoints(-6),
    color: darkColors.textPrimary,
  },
  unit: { fontFamily: fontFamily.number, fontSize: toPoints(84), color: darkColors.textSecondary },
  metricName: {
    fontFamily: fontFamily.bold,
    fontSize: toPoints(46),
    letterSpacing: toPoints(5),
    textTransform: 'uppercase',
  },
  footer: {
    marginTop: toPoints(48),
    paddingTop: toPoints(40),
    borderTopWidth: toPoints(3),
    borderColor: darkColors.border,
  },
  date: {
    flex: 1,
    fontFamily: fontFamily.regular,
    fontSize: toPoints(46),
    color: darkColors.textSecondary,
  },
  brandName: { fontFamily: fontFamily.bold, fontSize: toPoints(50), color: darkColors.textPrimary },
});
