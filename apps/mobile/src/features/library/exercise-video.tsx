import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { libraryText as t } from '@/i18n/en/library';
import { space, SurroundingsContext, useSurroundings } from '@/theme';

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  control: { position: 'absolute', top: space.xs, right: space.xs },
});

interface ExerciseVideoProps {
  url: string;
  label: string;
  onFail: () => void;
}

/** A silent loop, which starts by itself unless the user has asked for less motion. It fills a dark, square parent. */
export function ExerciseVideo({ url, label, onFail }: ExerciseVideoProps): ReactNode {
  const player = useVideoPlayer(url, (created) => {
    created.loop = true;
    created.muted = true;
    created.audioMixingMode = 'mixWithOthers';
    created.keepScreenOnWhilePlaying = false;
  });
  const onStage = { ...useSurroundings(), scheme: 'dark' as const };
  const [shouldPlay, setShouldPlay] = useState(false);
  const [isReady, setReady] = useState(player.status === 'readyToPlay');

  useEventListener(player, 'statusChange', (change) => {
    if (change.status === 'readyToPlay') setReady(true);
    if (change.status === 'error') onFail();
  });
  useEffect(
    () => void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setShouldPlay(!isReduced)),
    [],
  );
  useEffect(() => {
    if (!isReady) return;
    if (shouldPlay) player.play();
    else player.pause();
  }, [player, isReady, shouldPlay]);

  return (
    <View role="group" aria-label={label} style={StyleSheet.absoluteFill}>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        surfaceType="textureView"
        contentFit="cover"
        style={styles.video}
      />
      <SurroundingsContext value={onStage}>
        <IconButton
          icon={shouldPlay ? 'pause' : 'play'}
          size={20}
          tone="softInk"
          label={t(shouldPlay ? 'pauseVideo' : 'playVideo')}
          onPress={() => setShouldPlay(!shouldPlay)}
          style={styles.control}
        />
      </SurroundingsContext>
    </View>
  );
}
