import { writtenWorkoutOf } from '@multisport/shared/calendar';
import type { PlannedWorkout } from '@multisport/shared/records';
import { acceptProposal, declineAdaptation, isOpenPlan } from '@multisport/shared/recovery';
import type { ReactNode } from 'react';
import { Button, Column, Icon, Row, showToast, Text } from '@/components/ui';
import { usePlaying } from '@/features/player';
import { recoveryText as t } from '@/i18n/en/recovery';
import { saveRecord, useToday, useUser } from '@/store';
import { radii, space, themedStyles } from '@/theme';
import { changesBetween } from './changes';

const BRIEF_CHANGES = 3;

const useStyles = themedStyles((palette) => ({
  note: {
    padding: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));

export function AdaptationNote({ plan, isBrief }: { plan: PlannedWorkout; isBrief?: boolean }): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const today = useToday();
  const isPlaying = usePlaying()?.plannedWorkoutId === plan.id;
  const { proposal } = plan;
  const canAnswer = isOpenPlan(plan) && !isPlaying;
  if (proposal ? !canAnswer || plan.date !== today : isBrief && !canAnswer) return null;

  const changes = changesBetween(writtenWorkoutOf(plan), proposal?.workout ?? plan.templateSnapshot, user);
  const shown = isBrief ? changes.slice(0, BRIEF_CHANGES) : changes;
  const title = t(proposal ? 'proposed' : 'whyAdapted');
  const decline = (): void => saveRecord('plannedWorkout', declineAdaptation(plan));
  const revert = (): void => {
    decline();
    showToast(t('reverted'));
  };

  return (
    <Column gap="sm" role="group" aria-label={title} style={styles.note}>
      <Row gap="xs">
        <Icon name="tune-variant" size={16} tone="caution" />
        <Text kind="label" tone="caution">
          {title}
        </Text>
      </Row>
      <Text>{proposal?.reason ?? plan.adaptedReason}</Text>
      <Column gap="xs">
        {shown.map((change) => (
          <Text key={change} kind="captionStrong" tone="ink">
            {change}
          </Text>
        ))}
        {changes.length > shown.length && (
          <Text kind="caption">{t('moreChanges', { count: changes.length - shown.length })}</Text>
        )}
      </Column>
      {proposal && plan.assignedBy ? <Text kind="caption">{t('eitherAnswers')}</Text> : null}
      {proposal ? (
        <Row>
          <Button grow label={t('decline')} onPress={decline} />
          <Button
            grow
            icon="check"
            label={t('accept')}
            onPress={() => saveRecord('plannedWorkout', acceptProposal(plan))}
          />
        </Row>
      ) : (
        canAnswer && <Button icon="undo" label={t('revert')} onPress={revert} />
      )}
    </Column>
  );
}
