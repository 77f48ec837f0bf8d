import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button, Chip, ChipGroup, Dialog, FormTextField } from '@/components/ui';
import { FPS_RANGE } from '@/logic/calculation';
import { createNumberFieldSchema } from '@/logic/numbers';
import { formatFrameRate } from '@/logic/valueFormat';
import { spacing } from '@/theme';
import { canBeSlowMotion } from '@/video/frameRate';
import type { SourceVideo } from '@/video/timeline';

const SLOW_MOTION_RATES = [120, 240, 480, 960];

/** A capture rate below `normalFps` would describe a time-lapse, and inflate the result. */
function createFormSchema(normalFps: number): z.ZodType<{ fps: number }, { fps: string }> {
  const minFps = Math.max(normalFps, FPS_RANGE.min);
  return z.object({
    fps: createNumberFieldSchema(
      z.number().min(minFps).max(FPS_RANGE.max),
      `Enter a frame rate from ${minFps} to ${FPS_RANGE.max}.`,
    ),
  });
}

interface Props {
  video: SourceVideo;
  /** Null while the rate is unknown. */
  captureFps: number | null;
  onSelect(captureFps: number): void;
  onDismiss(): void;
}

export function FrameRateDialog({ video, captureFps, onSelect, onDismiss }: Props): ReactNode {
  const { playbackFps } = video.timeline;
  const normalFps = Math.round(playbackFps);
  // In dim light a camera delivers fewer frames than its setting, which must not replace the real rate.
  const isRealTime = video.isRecordedInApp || !canBeSlowMotion(video.timeline);
  const message = isRealTime
    ? `This video has ${formatFrameRate(playbackFps)}, even if your camera was set higher. Change it only if the video looks slowed down when you play it here.`
    : `This video plays at ${formatFrameRate(playbackFps)}. If it is slow motion, choose the rate it was filmed at. If an editing app slowed it, pick the original instead.`;

  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createFormSchema(normalFps)),
    defaultValues: { fps: captureFps === null ? '' : String(Math.round(captureFps)) },
  });
  const fpsText = useWatch({ control, name: 'fps' });
  const presetRates = [normalFps, ...SLOW_MOTION_RATES.filter((fps) => fps > normalFps)];

  // The field shows rounded rates, so 30 stands for the file's exact 29.97.
  const submitRate = handleSubmit(({ fps }) =>
    onSelect(
      [playbackFps, captureFps].find(
        (exactFps) => exactFps !== null && Math.round(exactFps) === fps,
      ) ?? fps,
    ),
  );

  return (
    <Dialog title="Frame rate" message={message} onDismiss={onDismiss}>
      {!isRealTime && (
        <ChipGroup label="Common frame rates">
          {presetRates.map((fps) => (
            <Chip
              key={fps}
              label={fps === normalFps ? 'Normal' : String(fps)}
              isSelected={fpsText === String(fps)}
              onPress={() => setValue('fps', String(fps), { shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        control={control}
        name="fps"
        label="Filmed at"
        unit="fps"
        hint={isRealTime ? undefined : 'It’s in your camera app’s slow-motion settings.'}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={() => submitRate()}
        style={styles.field}
      />
      <Button label="Use this rate" onPress={() => submitRate()} />
      <Button label="Cancel" variant="ghost" onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: spacing.sm },
});
