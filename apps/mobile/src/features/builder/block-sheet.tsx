import {
  blockOptions,
  blockSchemaAt,
  editBlock,
  patched,
  withRepeats,
  withRepScheme,
} from '@multisport/shared/editing';
import { LIMITS, type Block } from '@multisport/shared/records';
import { isEnduranceSport } from '@multisport/shared/workout';
import { useState, type ReactNode } from 'react';
import { useLiveForm, type LiveForm } from '@/components/live-form';
import { Button, Chip, ChipGroup, Row, Section, Sheet, SwitchRow, TextField } from '@/components/ui';
import { scoreName } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { builderText as t } from '@/i18n/en/builder';
import { PUNCTUATED_KEYPAD } from '@/platform/keypads';
import { useEditor } from './editor';
import { bindNumber, BoundDuration, BoundNumber } from './form-fields';
import { useMoreOptions } from './more-options';
import { SizeLine } from './summary';

const USUAL_AMRAP_SEC = 720;

function RepSchemeField({ form }: { form: LiveForm<Block> }): ReactNode {
  const [typed, setTyped] = useState<string>();
  const { repScheme } = form.value;
  const enter = (text: string): void => {
    const reps = text
      .split(/[\s,/\-–]+/)
      .filter(Boolean)
      .map(Number);
    setTyped(text);
    form.update((block) => withRepScheme(block, reps.length > 0 ? reps : undefined));
  };
  const isUnread = repScheme?.some((reps) => !Number.isInteger(reps) || reps > LIMITS.reps);
  return (
    <TextField
      {...PUNCTUATED_KEYPAD}
      label={t('repScheme')}
      placeholder={t('repSchemeExample')}
      value={typed ?? repScheme?.join('-')}
      error={isUnread ? t('repSchemeUnread') : form.errorAt('repScheme')}
      onChange={enter}
      onBlur={() => isUnread || setTyped(undefined)}
    />
  );
}

function BlockForm({ index, block }: { index: number; block: Block }): ReactNode {
  const editor = useEditor();
  const [workout] = useState(editor.workout);
  const form = useLiveForm(block, blockSchemaAt(workout, index), (edited) => {
    const setRest = (edited.sets ?? 1) > 1 || edited.sets === block.sets ? edited.setRest : undefined;
    editor.edit(
      (current) => editBlock(current, index, () => patched(withRepeats(edited, edited.repeats), { setRest })),
      'block',
    );
  });
  const { value, change } = form;
  const more = useMoreOptions();
  const options = blockOptions(block, workout);
  const close = (): void => editor.open(undefined);
  const flag = (name: 'alternate' | 'open' | 'joined') => ({
    value: value[name] === true,
    onChange: (isOn: boolean) => change({ [name]: isOn || undefined }),
  });

  return (
    <Sheet
      title={t('block')}
      onClose={close}
      footer={<Button kind="main" label={commonText('done')} onPress={form.whenValid(close)} />}
    >
      <SizeLine />
      <TextField
        label={t('blockName')}
        maxLength={LIMITS.nameChars}
        value={value.name}
        error={form.errorAt('name')}
        onChange={(name) => change({ name })}
      />
      <Row top>
        <BoundNumber
          label={t(isEnduranceSport(workout.sport) ? 'blockRepeats' : 'rounds')}
          {...bindNumber(form, 'repeats')}
        />
        <BoundNumber label={t('blockSets')} placeholder="1" {...bindNumber(form, 'sets')} />
      </Row>
      {options.hasRepScheme && <RepSchemeField form={form} />}
      <Section title={t('scoring')}>
        <ChipGroup label={t('scoring')}>
          {[undefined, ...options.scores].map((score) => (
            <Chip
              key={score ?? ''}
              label={score ? scoreName(score) : t('none')}
              selected={score === value.score}
              onPress={() =>
                change({
                  score,
                  capSec:
                    value.capSec ?? (score === 'roundsReps' && !value.everySec ? USUAL_AMRAP_SEC : undefined),
                })
              }
            />
          ))}
        </ChipGroup>
      </Section>
      {options.hasClock && (
        <Row top>
          <BoundDuration label={t('cap')} {...bindNumber(form, 'capSec')} />
          <BoundDuration label={t('roundEvery')} {...bindNumber(form, 'everySec')} />
        </Row>
      )}
      {options.hasSuperset && more.shows(block.alternate ?? workout.sport === 'gym') && (
        <SwitchRow label={t('superset')} hint={t('supersetHint')} {...flag('alternate')} />
      )}
      {more.shows(block.open) && <SwitchRow label={t('untilFailure')} {...flag('open')} />}
      {((options.hasClock && index > 0) || block.joined) && more.shows(block.joined) && (
        <SwitchRow label={t('joined')} {...flag('joined')} />
      )}
      {more.shows(block.note) && (
        <TextField
          label={t('note')}
          maxLength={LIMITS.noteChars}
          value={value.note}
          error={form.errorAt('note')}
          onChange={(note) => change({ note: note || undefined })}
        />
      )}
      {more.button}
    </Sheet>
  );
}

export function BlockSheet({ index }: { index: number }): ReactNode {
  const block = useEditor().workout.blocks[index];
  return block && <BlockForm index={index} block={block} />;
}
