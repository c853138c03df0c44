import type { Suggestion } from '@multisport/shared/coaching';
import { formatLoad } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text } from '@/components/ui';
import { exerciseName } from '@/features/workout-view';
import { coachingText as t } from '@/i18n/en/coaching';
import { space } from '@/theme';

const styles = StyleSheet.create({ line: { paddingLeft: space.md } });

function reasonText({ reason, workout }: Suggestion): string {
  const exercise = 'exerciseId' in reason ? exerciseName(reason.exerciseId, workout.exercises) : undefined;
  const load = reason.kind === 'addLoad' ? formatLoad(reason.byKg, reason.unit) : undefined;
  return t(`why.${reason.kind}`, { ...reason, exercise, load });
}

/** Stands under the workout that it would change. */
export function SuggestionLine({
  suggestion,
  onApply,
}: {
  suggestion: Suggestion;
  onApply: () => void;
}): ReactNode {
  const text = reasonText(suggestion);
  return (
    <Row style={styles.line}>
      <Icon name="lightbulb-on-outline" size={18} tone="softInk" />
      <Text kind="caption" grow>
        {text}
      </Text>
      <Button kind="link" label={t('apply')} aria-label={t('applyNamed', { text })} onPress={onApply} />
    </Row>
  );
}
