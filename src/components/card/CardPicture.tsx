import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Metric } from '@/logic/metrics';
import { darkColors } from '@/theme';

import { CardArtwork } from './CardArtwork';
import { toPoints } from './cardLayout';

const FADE_COLORS = [`${darkColors.background}00`, darkColors.background] as const;

type StillState = 'loading' | 'portrait' | 'landscape' | 'unreadable';

interface Props {
  metric: Metric;
  stillUri: string | null;
}

/** A landscape still is shown whole, because a crop could cut the athlete out. */
export function CardPicture({ metric, stillUri }: Props): ReactNode {
  const [stillState, setStillState] = useState<StillState>('loading');

  useEffect(() => {
    if (stillUri === null) return;
    Image.getSize(
      stillUri,
      (width, height) => setStillState(width > height ? 'landscape' : 'portrait'),
      () => setStillState('unreadable'),
    );
  }, [stillUri]);

  if (stillUri === null || stillState === 'unreadable') return <CardArtwork metric={metric} />;
  if (stillState === 'loading') return null;

  const source = { uri: stillUri };
  const isLandscape = stillState === 'landscape';
  return (
    <View style={styles.picture}>
      {isLandscape && (
        <Image source={source} blurRadius={toPoints(60)} style={[styles.still, styles.backdrop]} />
      )}
      <Image
        testID="card-still"
        source={source}
        resizeMode={isLandscape ? 'contain' : 'cover'}
        fadeDuration={0}
        style={styles.still}
      />
      <LinearGradient colors={FADE_COLORS} locations={[0, 0.95]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: toPoints(1440), justifyContent: 'flex-end', overflow: 'hidden' },
  still: { position: 'absolute', width: '100%', height: '100%' },
  backdrop: { opacity: 0.35 },
  fade: { height: toPoints(420) },
});
