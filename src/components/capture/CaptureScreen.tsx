import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Icon,
  ListRow,
  MetricSelector,
  Row,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '@/components/ui';
import { useCaptureMetric } from '@/hooks/measure/useCaptureMetric';
import { useVideoSources } from '@/hooks/measure/useVideoSources';
import { useProfile } from '@/hooks/useProfile';
import type { Metric } from '@/logic/metrics';
import { spacing } from '@/theme';

import { DailyLimitActions, StandingReachActions } from './CaptureRequirements';
import { FRAMING_GUIDES } from './framingGuides';
import { FramingPicture } from './FramingPicture';
import { SourceActions } from './SourceActions';

export function CaptureScreen(): ReactNode {
  const { sport, standingReachCm } = useProfile();
  const { metric, selectMetric, isDailyLimitReached } = useCaptureMetric();
  const sources = useVideoSources(metric);

  function handleSelectMetric(nextMetric: Metric): void {
    // The video that is being copied opens with the metric that it was picked for.
    if (!sources.isImporting) selectMetric(nextMetric);
  }

  function renderFooter(): ReactNode {
    if (isDailyLimitReached) return <DailyLimitActions metric={metric} />;
    if (metric === 'reach' && standingReachCm === null) return <StandingReachActions />;
    return <SourceActions sources={sources} />;
  }

  return (
    <Screen header={<ScreenHeader title="New measurement" />} footer={renderFooter()}>
      <MetricSelector selectedMetric={metric} onSelect={handleSelectMetric} />
      <FramingPicture metric={metric} sport={sport} />
      <SectionLabel>For a good measurement</SectionLabel>
      <Card style={styles.tips}>
        {FRAMING_GUIDES[metric].tips.map((tip) => (
          <ListRow key={tip.title} iconColor={metric} {...tip} />
        ))}
      </Card>
      <Row justify="center">
        <Icon icon={ShieldCheck} color="textSecondary" size="sm" />
        <AppText variant="caption" color="textSecondary">
          Videos never leave your phone
        </AppText>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tips: { gap: spacing.sm, padding: spacing.md },
});
