import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui';
import type { Recording } from '@/hooks/measure/useRecording';
import { darkColors, radius } from '@/theme';

interface Props {
  recording: Recording;
  isCameraReady: boolean;
}

export function ShutterButton({ recording, isCameraReady }: Props): ReactNode {
  const { status, startRecording, stopRecording } = recording;
  if (status === 'recording') {
    return (
      <Touchable label="Stop recording" onPress={stopRecording} style={styles.ring}>
        <View style={styles.stopSymbol} />
      </Touchable>
    );
  }
  const isBusy = status === 'busy';
  return (
    <Touchable
      label="Start recording"
      aria-busy={isBusy}
      disabled={isBusy || !isCameraReady}
      onPress={startRecording}
      style={styles.ring}
    >
      {isBusy ? (
        <ActivityIndicator color={darkColors.textPrimary} />
      ) : (
        <View style={styles.recordSymbol} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: darkColors.textPrimary,
  },
  recordSymbol: {
    width: 58,
    height: 58,
    borderRadius: radius.pill,
    backgroundColor: darkColors.accent,
  },
  stopSymbol: { width: 30, height: 30, borderRadius: radius.sm, backgroundColor: darkColors.error },
});
