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

const SLOW_MOTION_RATES = [120, 240, 480, 960];

const formSchema = z.object({
  fps: createNumberFieldSchema(
    z.number().min(FPS_RANGE.min).max(FPS_RANGE.max),
    `Enter a frame rate from ${FPS_RANGE.min} to ${FPS_RANGE.max}.`,
  ),
});

interface Props {
  playbackFps: number;
  /** Null while the rate is unknown. */
  captureFps: number | null;
  onSelect(captureFps: number): void;
  onDismiss(): void;
}

export function FrameRateDialog({
  playbackFps,
  captureFps,
  onSelect,
  onDismiss,
}: Props): ReactNode {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { fps: captureFps === null ? '' : String(Math.round(captureFps)) },
  });
  const fpsText = useWatch({ control, name: 'fps' });
  const normalFps = Math.round(playbackFps);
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
    <Dialog
      title="Frame rate"
      message={`This video plays at ${formatFrameRate(playbackFps)}. If it is slow motion, choose the rate it was filmed at.`}
      onDismiss={onDismiss}
    >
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
      <FormTextField
        control={control}
        name="fps"
        label="Filmed at"
        unit="fps"
        hint="It’s in your camera app’s slow-motion settings."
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
