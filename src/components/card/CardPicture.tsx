import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Metric } from '@/logic/metrics';
import { darkColors } from '@/theme';

import { CardArtwork, CardBackdrop } from './CardArtwork';
import { toPoints } from './cardLayout';

const PICTURE_HEIGHT = toPoints(1440);
const FADE_COLORS = [`${darkColors.background}00`, darkColors.background] as const;

interface Props {
  metric: Metric;
  stillUri: string | null;
}

export function CardPicture({ metric, stillUri }: Props): ReactNode {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [isStillUnreadable, setIsStillUnreadable] = useState(false);

  useEffect(() => {
    if (stillUri === null) return;
    Image.getSize(
      stillUri,
      (width, height) => setAspectRatio(width / height),
      () => setIsStillUnreadable(true),
    );
  }, [stillUri]);

  if (stillUri === null || isStillUnreadable) return <CardArtwork metric={metric} />;
  if (aspectRatio === null) return null;

  const stillProps = { testID: 'card-still', source: { uri: stillUri }, fadeDuration: 0 };
  // A landscape still is shown whole, because a sprinter finishes near its edge.
  if (aspectRatio > 1) {
    return (
      <>
        <CardBackdrop metric={metric} />
        <View style={[styles.picture, styles.landscapeArea]}>
          <Image {...stillProps} style={[styles.landscapeStill, { aspectRatio }]} />
        </View>
      </>
    );
  }
  return (
    <>
      <Image {...stillProps} style={styles.picture} />
      <LinearGradient colors={FADE_COLORS} locations={[0, 0.8]} style={styles.fade} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: '100%', height: PICTURE_HEIGHT },
  fade: { marginTop: PICTURE_HEIGHT - toPoints(420), height: toPoints(480) },
  landscapeArea: { justifyContent: 'center', padding: toPoints(48), paddingBottom: toPoints(120) },
  landscapeStill: { width: '100%', borderRadius: toPoints(44) },
});
