import type { GuideTexts } from '../guide';

export const KETTLEBELL: GuideTexts = {
  'kettlebell-swing': [
    'Hike the bell back between your thighs and snap your hips forward so that it floats to chest height. Let it fall and hinge as your arms meet your body.',
    'Hinge, do not squat',
    'Arms are ropes',
    'Stand in a plank at the top',
  ],
  'american-kettlebell-swing': [
    'Swing from the hips hard enough to carry the bell overhead, its base to the ceiling. Guide it down the same arc.',
    'Hips finish before the arms rise',
    'Ribs down overhead',
    'Grip firmly at the top',
  ],
  'one-arm-kettlebell-swing': [
    'Swing the bell to chest height in one hand while the free arm follows along. Change hands at the top, or with the bell parked.',
    'Resist the twist',
    'Shoulder stays packed',
    'Hook the handle with your fingers',
  ],
  'goblet-squat': [
    'Hold a kettlebell or dumbbell against your chest. Squat until your elbows are inside your knees and stand up.',
    'Weight stays on the breastbone',
    'Sit between the heels',
    'Grow tall at the bottom',
  ],
  'kettlebell-deadlift': [
    'Stand with the bell between your ankles. Hinge to take the handle in both hands, stand up, and put it back on the same spot.',
    'Reach the hips to the wall behind',
    'Try to bend the handle',
    'Shoulders above hips',
  ],
  'kettlebell-clean': [
    'Hike the bell with one hand and drive your hips, keeping the elbow by your side. Slip your hand around so that it settles on your forearm at your chest.',
    'Tame the arc',
    'Roll it around, not over',
    'Wrist straight in the rack',
  ],
  'kettlebell-press': [
    'From the rack, press the bell up until your arm is beside your ear. Pull it back down to your chest.',
    'Forearm stays vertical',
    'Clench the free fist',
    'No side lean',
  ],
  'kettlebell-snatch': [
    'Swing the bell back with one hand and drive it upward close to you. Spear your hand through the handle so that it lands softly at lockout.',
    'Punch through before it flips',
    'Loose grip saves the palms',
    'Pause overhead',
  ],
  'kettlebell-row': [
    'In a long stance, lean on your front thigh with one hand and let the bell hang from the other. Row it to your waist and lower it.',
    'Line from rear heel to head',
    'Pull toward the hip',
    'Chest faces the floor',
  ],
  'turkish-get-up': [
    'Lie with the bell pressed up and the knee on that side bent. Roll to your elbow, then your hand, lift your hips and sweep the straight leg back to kneel. Stand, and reverse each step.',
    'Eyes on the bell until you kneel',
    'Loaded arm stays vertical',
    'Own each position before moving',
  ],
  'kettlebell-windmill': [
    'Lock the bell overhead and turn your feet away from it. Push the hip under the bell outward and slide your free hand down the other leg, then rise.',
    'Look up at the bell',
    'Fold at the hip, not the waist',
    'Rear leg straight',
  ],
  'kettlebell-halo': [
    'Hold a light bell upside down by the horns. Circle it closely around your head, then go the other way.',
    'Move the bell, not your head',
    'Drop it low behind the neck',
    'Trunk stays braced',
  ],
  'double-kettlebell-clean': [
    'Stand wide enough for two bells to pass between your legs. Hike both and snap your hips to bring them into the rack together.',
    'Elbows stay low',
    'Mind your fingers between the handles',
    'Both land at once',
  ],
  'double-kettlebell-press': [
    'Clean two bells to your chest and tighten your whole body. Press them to lockout together and lower them to the rack.',
    'Open the elbows slightly as they rise',
    'Glutes guard the back',
    'Motionless at the top',
  ],
  'double-kettlebell-front-squat': [
    'Hold two bells in the rack with your hands near each other. Squat to full depth and stand without letting them pull you forward.',
    'Fists under the chin',
    'Breathe behind the brace',
    'Knees out to clear the elbows',
  ],
  'farmers-carry': [
    'Deadlift a weight in each hand and walk the set distance. Put them down with a hinge whenever you need to regrip.',
    'Walk tall',
    'Short, quick steps',
    'Weights do not touch the legs',
  ],
  'suitcase-carry': [
    'Pick up one weight at your side and walk as though both hands were empty. Change hands and repeat.',
    'Shoulders level',
    'Do not lean away',
    'Walk a straight line',
  ],
  'overhead-carry': [
    'Press a bell overhead and walk with your arm locked. Lower it before your shoulder tires, and change sides.',
    'Biceps by the ear',
    'Knuckles to the sky',
    'Slow down for turns',
  ],
};
