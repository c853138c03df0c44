import type { GuideTexts } from '../guide';

export const MOBILITY: GuideTexts = {
  'hip-flexor-stretch': [
    'Kneel on one knee and tuck your pelvis under. Ease forward and reach the arm on that side overhead until the front of the hip stretches.',
    'Squeeze the rear glute',
    'A small shift is enough',
    'Do not arch the back',
  ],
  'couch-stretch': [
    'Put one knee near a wall with the shin up it and the other foot ahead. Raise your torso as far as you can while breathing easily.',
    'Pad the knee',
    'Tailbone down',
    'Move out from the wall to ease it',
  ],
  'hamstring-stretch': [
    'Rest one heel on a low bench with the knee almost straight. Tip forward from the hips until you feel a pull behind the thigh.',
    'Chest toward the toes',
    'Hips square',
    'Back off if it tingles',
  ],
  'quad-stretch': [
    'Stand on one leg and take the other ankle behind you. Draw the heel in and press the hip forward.',
    'Knees side by side',
    'Stand upright',
    'Hold a wall if you wobble',
  ],
  'calf-stretch': [
    'Put your hands on a wall and step one foot back. Lean in with that knee straight, then bend it slightly to reach the lower calf.',
    'Rear heel stays down',
    'Toes point at the wall',
  ],
  'pigeon-stretch': [
    'Lay one shin across in front of you and slide the other leg straight back. Settle your hips and fold over the front leg.',
    'Do not roll onto one side',
    'Feel it in the hip, never the knee',
    'Sink on each exhale',
  ],
  'worlds-greatest-stretch': [
    'Step into a long lunge with both hands inside the front foot. Turn your chest toward the front knee and reach that arm to the ceiling, then return.',
    'Back leg long',
    'Watch the rising hand',
    'Front foot flat',
  ],
  'cat-cow': [
    'On hands and knees, breathe in as you let your belly drop and look up. Breathe out as you round your back and tuck your chin.',
    'Start the wave from the tailbone',
    'Move one segment at a time',
    'Arms stay long',
  ],
  'childs-pose': [
    'Kneel with your knees apart and sit back toward your heels. Walk your hands forward and let your head rest.',
    'Breathe into the back ribs',
    'Armpits melt toward the floor',
  ],
  'downward-dog': [
    'From a high plank, lift your hips up and back into an upside-down V. Let your heels sink, bending your knees as much as you need.',
    'Long back before straight legs',
    'Spread the fingers',
    'Ears between the arms',
  ],
  'cobra-stretch': [
    'Lie face down with your hands under your shoulders. Press your chest up as far as is comfortable while your pelvis stays on the floor.',
    'Slide the shoulders down',
    'Lengthen forward and up',
    'No pinch in the lower back',
  ],
  inchworm: [
    'Fold forward and put your hands on the floor. Walk them out to a plank, then walk them back and stand.',
    'Legs as straight as you can',
    'Small hand steps',
    'Hips do not rock',
  ],
  'leg-swing': [
    'Hold a support and stand on one leg. Swing the other forward and back, a little higher each time.',
    'Torso stays upright',
    'Let it swing freely',
    'Never force the end',
  ],
  'arm-circles': [
    'Hold your arms out to the sides and draw small circles. Let them grow, then reverse the direction.',
    'Reach through the fingertips',
    'Neck stays loose',
  ],
};
