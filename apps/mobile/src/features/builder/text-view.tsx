import { MAX_TEXT_CHARS, NOTATION_EXAMPLES, type NotationProblem } from '@multisport/shared/notation';
import { memo, useEffect, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Card, Item, Notice, Section, Text } from '@/components/ui';
import { translateMessage } from '@/i18n';
import { builderText as t } from '@/i18n/en/builder';
import { FACES, radii, space, themedStyles, tint, usePalette } from '@/theme';
import { useEditor, useEditorState } from './editor';

const MAX_LISTED_PROBLEMS = 5;
/** Long enough for the view to be painted first. */
const PREPARE_AFTER_MS = 100;
/** A keystroke lays out only its own run again. */
const LINES_PER_RUN = 12;
/** One past what the notation reads, so that a longer paste is refused by name and never laid out. */
const MAX_KEPT_CHARS = MAX_TEXT_CHARS + 1;
const type = { fontFamily: FACES.regular, fontSize: 17, lineHeight: 26 };

const useStyles = themedStyles((palette) => ({
  page: { minHeight: 180, padding: space.md, borderRadius: radii.md, backgroundColor: palette.card },
  mirror: { ...type, color: 'transparent' },
  unseen: { opacity: 0 },
  marked: { backgroundColor: tint(palette.bad, 0.22), borderRadius: radii.xs },
  input: {
    ...type,
    position: 'absolute',
    inset: 0,
    // It is as tall as its text, and a box that could scroll is laid out twice.
    overflow: 'hidden',
    padding: space.md,
    paddingTop: space.md,
    color: palette.ink,
    textAlignVertical: 'top',
    borderRadius: radii.md,
  },
}));

/** The text in runs of lines, so that only a line with a problem needs a view of its own. */
function runsOf(text: string, problems: readonly NotationProblem[]): { text: string; isMarked: boolean }[] {
  const marked = new Set(problems.map(({ line }) => line - 1));
  const runs: { text: string; isMarked: boolean }[] = [];
  text.split('\n').forEach((line, index) => {
    const last = runs.at(-1);
    const isMarked = marked.has(index);
    // A view gives no height to a closing empty line.
    const shown = line || ' ';
    if (last?.isMarked === isMarked && index % LINES_PER_RUN !== 0) last.text += `\n${shown}`;
    else runs.push({ text: shown, isMarked });
  });
  return runs;
}

const MirroredRun = memo(function MirroredRun({
  text,
  isMarked,
}: {
  text: string;
  isMarked: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <Text aria-hidden style={[styles.mirror, isMarked ? styles.marked : styles.unseen]}>
      {text}
    </Text>
  );
});

function Examples(): ReactNode {
  const editor = useEditor();
  const sport = useEditorState((state) => state.workout.sport);
  const add = (example: string): void =>
    editor.type(`${editor.textOf(editor.store.getState()).trimEnd()}\n${example}`.trimStart());
  return (
    <Section title={t('examples')}>
      <Card flush>
        {NOTATION_EXAMPLES[sport].map((example) => (
          <Item key={example} icon="plus" title={example} trailing={null} onPress={() => add(example)} />
        ))}
      </Card>
      <Text kind="caption">{t('textHelp')}</Text>
    </Section>
  );
}

export function TextView(): ReactNode {
  const editor = useEditor();
  const styles = useStyles();
  const palette = usePalette();
  const typed = useEditorState((state) => state.text);
  const workout = useEditorState((state) => state.workout);
  const problems = useEditorState((state) => state.problems);
  const text = editor.textOf({ text: typed, workout });

  useEffect(() => {
    const timer = setTimeout(() => editor.prepareToType(), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [editor]);

  const fix = ({ line, fixedLine }: NotationProblem): void =>
    editor.type(
      text
        .split('\n')
        .map((each, index) => (index === line - 1 ? fixedLine : each))
        .join('\n'),
    );

  return (
    <>
      {/* An unseen copy of the text under the input gives it its height and marks its lines. */}
      <View style={styles.page}>
        {runsOf(text, problems).map((run, index) => (
          <MirroredRun key={index} {...run} />
        ))}
        <TextInput
          multiline
          maxLength={MAX_KEPT_CHARS}
          scrollEnabled={false}
          aria-label={t('workoutText')}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={2}
          placeholder={NOTATION_EXAMPLES[workout.sport][0]}
          placeholderTextColor={palette.faintInk}
          value={text}
          onChangeText={(next) => editor.type(next, 'text')}
          style={styles.input}
        />
      </View>
      {problems.slice(0, MAX_LISTED_PROBLEMS).map((problem, index) => (
        <Notice
          key={index}
          tone="bad"
          text={t('problemAt', {
            line: problem.line,
            message: translateMessage(problem.message),
            suggestion: translateMessage(problem.suggestion),
          })}
          action={
            problem.fixedLine === undefined ? undefined : { label: t('fix'), onPress: () => fix(problem) }
          }
        />
      ))}
      <Examples />
    </>
  );
}
