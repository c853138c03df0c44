import type { Brief } from '../brief';
import type { Mention } from './mentions';

export const unique = <T>(items: (T | undefined)[]): T[] | undefined => {
  const list = [...new Set(items.filter((item) => item !== undefined))];
  return list.length > 0 ? list : undefined;
};

function equipmentOf(wanted: Mention[], refused: Mention[]): Brief['equipment'] {
  const named = unique(wanted.flatMap((mention) => (mention.isPlace ? [] : (mention.equipment ?? []))));
  const place = wanted.find(({ isPlace }) => isPlace)?.equipment;
  if (place?.length === 0) return [];
  return named ?? (refused.some(({ isAnyEquipment }) => isAnyEquipment) ? ['bodyweight'] : place);
}

/** "Monday run, Wednesday gym", or "run on Monday, gym on Wednesday". */
function sportDaysOf(wanted: Mention[]): Brief['sportDays'] {
  const parts = wanted.filter(({ sport, weekdays }) => sport ?? weekdays?.length === 1);
  const pairs = parts.flatMap((part, index) => {
    const { sport, weekdays: [weekday] = [] } = { ...part, ...parts[index + 1] };
    return index % 2 === 0 && sport && weekday !== undefined ? { weekday, sport } : [];
  });
  return pairs.length > 1 && pairs.length <= 7 && 2 * pairs.length === parts.length ? pairs : undefined;
}

export function briefOfMentions(mentions: Mention[]): Brief {
  const wanted = mentions.filter(({ refused }) => !refused);
  const sportDays = sportDaysOf(wanted);
  const refused = mentions.filter((mention) => mention.refused);
  const styles = unique(wanted.map(({ style }) => style));
  return {
    sports: unique(wanted.map(({ sport }) => sport)),
    // "No gym" is about the place, and leaves bodyweight strength open.
    avoidSports: unique(refused.map(({ sport, isAnyEquipment }) => (isAnyEquipment ? undefined : sport))),
    equipment: equipmentOf(wanted, refused),
    missingEquipment: unique(refused.flatMap(({ equipment, isPlace }) => (isPlace ? [] : (equipment ?? [])))),
    focus: unique(wanted.map(({ focus }) => focus))?.slice(0, 4),
    avoidFocus: unique(refused.map(({ focus }) => focus))?.slice(0, 4),
    style: styles?.find((style) => style !== 'easy' && style !== 'intervals') ?? styles?.[0],
    avoidStyles: unique(refused.map(({ style }) => (style === 'long' ? undefined : style))),
    effort: refused.some(({ style }) => style === 'intervals' || style === 'tempo') ? -1 : undefined,
    aim: wanted.find(({ aim }) => aim)?.aim,
    experience: wanted.find(({ experience }) => experience)?.experience,
    sportDays,
    weekdays: unique(wanted.flatMap(({ weekdays }) => weekdays ?? [])),
    restDays: unique(refused.flatMap(({ weekdays }) => weekdays ?? [])),
    include: unique(wanted.map(({ exerciseId }) => exerciseId))?.slice(0, 8),
    avoid: unique(refused.flatMap(({ movement }) => movement ?? []))?.slice(0, 20),
  };
}
