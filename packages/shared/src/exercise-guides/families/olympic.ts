import type { GuideTexts } from '../guide';

export const OLYMPIC: GuideTexts = {
  snatch: [
    'With a wide grip, lift the bar past your knees and extend hard so that it rises close to you. Pull under into a deep squat with the bar locked overhead, then stand.',
    'Smooth from the floor, fast from the hips',
    'Keep the bar close',
    'Punch up as the feet land',
  ],
  'power-snatch': [
    'Pull the bar from the floor with a wide grip and jump it overhead in one movement. Catch it on locked arms with your thighs above parallel.',
    'Finish the legs before the arms bend',
    'Land in squat stance',
    'Stop the bar dead overhead',
  ],
  'hang-snatch': [
    'Stand with a wide grip and lower the bar to just above your knees. Extend, drop under it into a full overhead squat and recover.',
    'Shoulders over the bar in the hang',
    'Brush the hip crease',
    'Pull yourself down fast',
  ],
  'hang-power-snatch': [
    'From a hinge with the bar above your knees, jump it up your body and turn it over. Receive it overhead in a quarter squat.',
    'Load the hamstrings',
    'Elbows high and outside',
    'Feet and lockout sound together',
  ],
  'snatch-pull': [
    'Set up as for a snatch and accelerate the bar to full extension. Let your elbows guide it up toward your chest without going under.',
    'Same positions as the full lift',
    'Drive straight up',
    'Stay over the bar past the knees',
  ],
  'snatch-balance': [
    'Start with the bar on your back and a snatch grip. Dip, drive briefly, and press yourself down into the bottom of an overhead squat.',
    'Push yourself down, not the bar up',
    'Move the feet quickly',
    'Hold the bottom before standing',
  ],
  'overhead-squat': [
    'Lock the bar overhead with a wide grip. Squat below parallel while it stays above the middle of your feet, then stand.',
    'Keep pushing up into the bar',
    'Armpits face forward',
    'Heels stay planted',
  ],
  clean: [
    'Lift the bar from the floor with hands just outside your legs and extend hard as it passes mid-thigh. Pull under, catch it on your shoulders in a deep squat and stand.',
    'Arms long until the hips open',
    'Whip the elbows through',
    'Meet the bar, do not let it crash',
  ],
  'power-clean': [
    'Pull the bar from the floor and jump it to shoulder height. Catch it in the front rack with your thighs above parallel.',
    'Back angle holds to the knee',
    'Jump, then pull under',
    'Loosen the grip in the catch',
  ],
  'hang-clean': [
    'Deadlift the bar, then hinge until it is just above your knees. Extend and drop into a full front squat to receive it.',
    'Sweep the bar into the thighs',
    'Weight on the whole foot',
    'Sit in with elbows up',
  ],
  'hang-power-clean': [
    'Dip and hinge with the bar on your thighs, then open your hips sharply. Rotate your elbows under and catch it in a shallow squat.',
    'Hips lift it, not biceps',
    'Knuckles point down',
    'Stand fully to finish the rep',
  ],
  'clean-pull': [
    'From your clean start, push through the floor and speed up after the knees. Finish tall on your toes with a shrug and straight arms.',
    "Match your clean's timing",
    'Shoulders go up, not back',
    'Bar grazes the thighs',
  ],
  'clean-and-jerk': [
    'Clean the bar to your shoulders and stand. Take a breath, dip and drive it up, and drop under to locked arms. Bring your feet together to finish.',
    'Settle before the jerk',
    'Dip with a vertical torso',
    'Show control overhead',
  ],
  'push-press': [
    'From the front rack, bend your knees a few centimetres and straighten them hard. Carry that speed into a press, with legs staying straight.',
    'Dip straight down',
    'Legs first, then arms',
    'No second knee bend',
  ],
  'push-jerk': [
    'Dip and drive the bar off your shoulders, then rebend your knees to catch it on straight arms. Stand before lowering it.',
    'Open the hips fully before dropping',
    'Lock out as you land',
    'Bar over the back of the neck',
  ],
  'split-jerk': [
    'Dip, drive the bar up and split one foot forward and one back as your arms lock. Recover with the front foot first.',
    'Front shin vertical',
    'Back knee soft, heel up',
    'Split as wide as your hips',
  ],
  thruster: [
    'Front squat below parallel, then stand fast and send the bar overhead in the same movement. Bring it back to your shoulders as the next squat begins.',
    'Elbows up out of the bottom',
    'Press only when the hips are open',
    'Breathe at the top',
  ],
  'sumo-deadlift-high-pull': [
    'Stand wide with a narrow grip between your legs. Deadlift with speed, shrug, and pull the bar to your collarbones.',
    'Hips, shrug, then arms',
    'Elbows finish above the hands',
    'Arms straighten before you bend down',
  ],
};
