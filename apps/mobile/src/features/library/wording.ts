import { EQUIPMENT, type ExerciseFacts } from '@multisport/shared/exercises';
import { MUSCLES } from '@multisport/shared/records';
import { joinParts } from '@/features/workout-view';
import { libraryText as t, termText } from '@/i18n/en/library';

const KNOWN_TAGS = [...MUSCLES, ...EQUIPMENT];

/** A custom exercise that came through the API may have tags of its own, which are shown as they are. */
export function tagName(tag: string): string {
  const known = KNOWN_TAGS.find((one) => one === tag);
  return known ? termText(known) : tag;
}

export const tagList = (tags: readonly string[] = []): string => tags.map(tagName).join(', ');

const captions = new WeakMap<ExerciseFacts, string>();

/** `Chest · Dumbbell`. Remembered, since each keystroke of a search asks for a screenful. */
export function exerciseCaption(exercise: ExerciseFacts): string {
  const caption =
    captions.get(exercise) ??
    joinParts(
      exercise.ownerId && t('yours'),
      tagList(exercise.muscleGroups),
      tagList(exercise.equipment.slice(0, 1)),
    );
  captions.set(exercise, caption);
  return caption;
}
