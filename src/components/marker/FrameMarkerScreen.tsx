import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, Row, Screen, ScreenHeader } from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { useFramePlayer, usePlayerValue } from '@/hooks/marker/useFramePlayer';
import { useMarks } from '@/hooks/marker/useMarks';
import { isLowFrameRate } from '@/logic/calculation';
import type { MeasurementInput } from '@/logic/measurement';
import type { Metric } from '@/logic/metrics';
import { spacing } from '@/theme';
import { detectCaptureFps, isUnverifiedSlowMotion } from '@/video/frameRate';
import { evaluateMarks, MARK_KEYS } from '@/video/marks';
import { calculateStillTimeS } from '@/video/seekTargets';
import type { SourceVideo } from '@/video/timeline';

import { FineScrubber } from './FineScrubber';
import { FrameRateButton } from './FrameRateButton';
import { FrameRateDialog } from './FrameRateDialog';
import { LowFrameRateWarning } from './LowFrameRateWarning';
import { MarkButton } from './MarkButton';
import { MarkerExitGuard } from './MarkerExitGuard';
import { MarkingRule } from './MarkingRule';
import { MarksSummary } from './MarksSummary';
import { ScrubBar } from './ScrubBar';
import { SpeedQuestion } from './SpeedQuestion';
import { SubmitButton } from './SubmitButton';
import { TransportControls } from './TransportControls';
import { UnplayableVideoScreen } from './UnplayableVideoScreen';
import { VideoStage } from './VideoStage';

/** iOS's swipe to go back would compete with the scrubbers. */
const SCREEN_OPTIONS = { gestureEnabled: false };

interface MarkedAttempt {
  input: MeasurementInput;
  stillTimeS: number;
}

interface Props {
  metric: Metric;
  /** Fixed while the screen is mounted: the frame rate that the user gives belongs to one video. */
  video: SourceVideo;
  isSubmitting: boolean;
  errorMessage?: string | null;
  /** How many attempts were saved from this video. A new value clears the marks and keeps the position. */
  savedCount: number;
  onSubmit(attempt: MarkedAttempt): void;
}

export function FrameMarkerScreen({
  metric,
  video,
  isSubmitting,
  errorMessage,
  savedCount,
  onSubmit,
}: Props): ReactNode {
  const { timeline } = video;
  const player = useFramePlayer(video);
  const playerStatus = usePlayerValue(player, (state) => state.status);
  const [captureFps, setCaptureFps] = useState(() => detectCaptureFps(video));
  const { marks, evaluation, setMark, recordSubmission } = useMarks(savedCount, (candidateMarks) =>
    evaluateMarks(metric, timeline, captureFps, candidateMarks),
  );
  const [isRateDialogOpen, setIsRateDialogOpen] = useState(false);

  const title = METRIC_DISPLAY[metric].name;
  const markerProps = { metric, player, marks };
  const input = evaluation.status === 'valid' ? evaluation.input : null;

  function handleSubmit(): void {
    if (!input) return;
    player.pause();
    recordSubmission();
    onSubmit({ input, stillTimeS: calculateStillTimeS(timeline, input) });
  }

  if (playerStatus === 'failed') return <UnplayableVideoScreen title={title} />;

  const rateButton = (
    <FrameRateButton
      fps={captureFps ?? timeline.playbackFps}
      disabled={isSubmitting}
      onPress={() => setIsRateDialogOpen(true)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={title} trailing={rateButton} />}
      contentStyle={styles.content}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <VideoStage player={player} video={video} />
      <View>
        {captureFps !== null && <MarkingRule {...markerProps} />}
        <View style={styles.scrubBar}>
          <ScrubBar {...markerProps} />
        </View>
        <FineScrubber {...markerProps} />
      </View>
      <TransportControls player={player} />
      {captureFps === null ? (
        <SpeedQuestion
          onNormalSpeed={() => setCaptureFps(timeline.playbackFps)}
          onSlowMotion={() => setIsRateDialogOpen(true)}
        />
      ) : (
        <>
          <Row align="stretch">
            {MARK_KEYS.map((markKey) => (
              <MarkButton
                key={markKey}
                {...markerProps}
                markKey={markKey}
                disabled={playerStatus !== 'ready' || isSubmitting}
                onMark={setMark}
              />
            ))}
          </Row>
          <View>
            <MarksSummary
              {...markerProps}
              timeline={timeline}
              captureFps={captureFps}
              savedCount={savedCount}
            />
            {isLowFrameRate(input?.fps ?? captureFps) && <LowFrameRateWarning />}
          </View>
          {errorMessage ? <Notice severity="error" message={errorMessage} /> : null}
          <SubmitButton
            disabled={!input}
            isLoading={isSubmitting}
            needsSlowMotionConfirmation={isUnverifiedSlowMotion(timeline, captureFps)}
            onSubmit={handleSubmit}
          />
        </>
      )}
      {isRateDialogOpen && (
        <FrameRateDialog
          video={video}
          captureFps={captureFps}
          onSelect={(selectedFps) => {
            setCaptureFps(selectedFps);
            setIsRateDialogOpen(false);
          }}
          onDismiss={() => setIsRateDialogOpen(false)}
        />
      )}
      <MarkerExitGuard
        marks={marks}
        isRecordedInApp={video.isRecordedInApp}
        savedCount={savedCount}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
  scrubBar: {
    // The bar's touch area extends over the rule above it.
    marginTop: -spacing.xs,
    // A drag that starts within about 30 points of a screen edge is Android's back gesture.
    marginHorizontal: spacing.lg,
  },
});
