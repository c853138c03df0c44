import type { ExerciseFacts } from '@multisport/shared/exercises';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Notice, Row, Text } from '@/components/ui';
import { commonText } from '@/i18n';
import { libraryText as t } from '@/i18n/en/library';
import { serverUrlOf } from '@/store';
import { PALETTES, radii, space } from '@/theme';
import { ExercisePicture } from './exercise-picture';
import { ExerciseVideo } from './exercise-video';
import { useGuides } from './use-guides';

const LABEL_BAND = 18;

const styles = StyleSheet.create({
  // Twice the pictures' column and the gap between them, so that the two sides are of one height.
  video: {
    flexGrow: 2,
    flexBasis: space.sm,
    aspectRatio: 1,
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: PALETTES.dark.field,
  },
  pictures: { flexGrow: 1, flexBasis: 0 },
  half: { flex: 1 },
  // The label has a band of its own above the figure, and the tile stays square.
  tile: {
    paddingTop: LABEL_BAND,
    paddingHorizontal: LABEL_BAND / 2,
    borderRadius: radii.sm,
    backgroundColor: PALETTES.dark.field,
  },
  moment: { position: 'absolute', top: 2, left: 6, color: PALETTES.dark.softInk },
});

export function Demonstration({ exercise: { id, name } }: { exercise: ExerciseFacts }): ReactNode {
  const guides = useGuides();
  const [hasVideoFailed, setVideoFailed] = useState(false);
  const pictures = (['start', 'end'] as const).map((moment) => (
    <View key={moment} style={[styles.tile, hasVideoFailed && styles.half]}>
      <ExercisePicture exerciseId={id} moment={moment} label={t(`${moment}Picture`, { name })} />
      <Text kind="label" aria-hidden style={styles.moment}>
        {t(moment)}
      </Text>
    </View>
  ));

  if (hasVideoFailed) {
    return (
      <Column gap="sm">
        <Row>{pictures}</Row>
        <Notice
          icon="wifi-off"
          text={t('videoUnavailable')}
          action={{ label: commonText('retry'), onPress: () => setVideoFailed(false) }}
        />
      </Column>
    );
  }
  return (
    <Row top>
      <View style={styles.video}>
        {guides && (
          <ExerciseVideo
            url={serverUrlOf(guides.videoPathOf(id))}
            label={t('video', { name })}
            onFail={() => setVideoFailed(true)}
          />
        )}
      </View>
      <Column gap="sm" style={styles.pictures}>
        {pictures}
      </Column>
    </Row>
  );
}
