import type { GuideTexts } from '../guide';

export const RUN: GuideTexts = {
  running: [
    "Run tall with a slight lean from the ankles and your arms swinging by your ribs. Let each foot land close beneath you, and set the effort by the step's zone.",
    'Quick, quiet steps',
    'Loose shoulders and hands',
    'Look well ahead',
  ],
  strides: [
    'On flat ground, build over about 20 seconds to nearly full speed and ease off. Walk or jog until your breathing settles before the next.',
    'Fast, never strained',
    'Relax the jaw',
    'Slow down gradually',
  ],
  'hill-sprint': [
    'After a full warm-up, run hard up a steep slope for 8 to 15 seconds. Walk down and recover completely.',
    'Drive the arms',
    'Push the hill behind you',
    'Stop when speed drops',
  ],
  'a-skip': [
    'Skip forward, lifting one knee to hip height with each hop. Strike the ground under your hips with the ball of the foot.',
    'Knee up, toes up',
    'Opposite arm forward',
    'Keep a crisp rhythm',
  ],
  'b-skip': [
    'Lift the knee as in an A-skip, then let the lower leg unfold. Sweep the foot down and back so that it lands beneath you.',
    'Paw the ground',
    'Do not lean back',
    'Pull down rather than kick out',
  ],
  'high-knees': [
    'Run on the spot or creep forward, bringing each thigh up to level. Keep the contacts short and frequent.',
    'Hips stay high',
    'Land under the body',
    'Arms set the tempo',
  ],
  'butt-kicks': [
    'Jog slowly while snapping each heel up toward your seat. Aim for many contacts over a short distance.',
    'Fold the leg quickly',
    'Pelvis does not tip forward',
    'Stay on the forefoot',
  ],
  bounding: [
    'From a jog, leap from foot to foot with long, high strides. Use grass or a track, and rest well between runs.',
    'Drive the front knee',
    'Hang in the air',
    'Land flat and push at once',
  ],
  'pogo-hops': [
    'With your feet together and knees almost straight, bounce from your ankles. Leave the ground as quickly as you can.',
    'The floor is hot',
    'Pull the toes up in the air',
    'Heels barely touch',
  ],
  carioca: [
    'Travel sideways, crossing the trailing foot in front and then behind. Come back facing the same way.',
    'Hips swivel, shoulders stay square',
    'Arms out for balance',
    'Smooth before fast',
  ],
};
