import { expect, it } from 'vitest';
import { BUILT_IN_EXERCISES } from '../exercises';
import { guideOf } from '.';

const guides = BUILT_IN_EXERCISES.map(({ id }) => ({ id, instructions: '', formCues: [], ...guideOf(id) }));

it('gives every exercise instructions and two to four cues', () => {
  const lacking = guides.filter(
    ({ instructions, formCues }) => instructions.length < 60 || formCues.length < 2 || formCues.length > 4,
  );
  expect(lacking.map(({ id }) => id)).toEqual([]);
});

it('uses no sentence of instruction twice', () => {
  const sentences = guides.flatMap(({ instructions }) => instructions.split(/(?<=\.) /));
  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
});

it('has no text for an unknown id', () => expect(guideOf('constructor')).toBeUndefined());
