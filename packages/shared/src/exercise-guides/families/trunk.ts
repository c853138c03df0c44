import type { GuideTexts } from '../guide';

export const TRUNK: GuideTexts = {
  plank: [
    'Rest on your forearms with your elbows under your shoulders and step your feet back. Hold your body straight for the set time.',
    'Squeeze glutes and thighs',
    'Pull elbows toward toes',
    'Keep breathing',
  ],
  'side-plank': [
    'Lie on your side with your elbow under your shoulder and your feet stacked. Lift your hips into line and hold, then change sides.',
    'Push the floor away',
    'Hips forward and high',
    'Head follows the spine',
  ],
  'copenhagen-plank': [
    'Lie on your side on one forearm with your top foot on a bench. Lift your hips and lower leg and hold. Rest the knee on the bench for an easier version.',
    'Press the top leg down',
    'Do not fold at the hips',
    'Stop at any sharp groin pain',
  ],
  'sit-up': [
    'Lie with your knees bent and touch the floor behind your head. Curl all the way up until your hands reach your feet, and roll back down.',
    'Peel the spine off the floor',
    'Exhale on the way up',
    'Shoulders finish past the hips',
  ],
  crunch: [
    'Lie with your knees bent and fingertips behind your ears. Curl your shoulder blades off the floor, pause, and lower.',
    'Ribs toward hips',
    'Do not pull the neck',
    'Lower back stays down',
  ],
  'bicycle-crunch': [
    'Lie with your shoulders and feet lifted. Turn one shoulder toward the opposite knee while the other leg extends, then switch.',
    'Turn the chest, not just the elbow',
    'Straighten the long leg fully',
    'Slow beats fast',
  ],
  'reverse-crunch': [
    'Lie on your back with your knees bent above your hips. Roll your pelvis off the floor toward your ribs and unroll slowly.',
    'Curl, do not kick',
    'Heels stay close',
    'Hands press lightly',
  ],
  'v-up': [
    'Lie stretched out with your arms overhead. Lift your legs and trunk together to touch your feet, and lower both at once.',
    'Meet above the hips',
    'Knees straight',
    'Land without slapping the floor',
  ],
  'lying-leg-raise': [
    'Lie flat with your hands beside your hips. Raise your straight legs to vertical and lower them until just above the floor.',
    'Press the lower back down',
    'Turn around before it arches',
    'Ankles together',
  ],
  'hanging-leg-raise': [
    'Hang from a bar and lift your straight legs to level or higher. Lower them slowly enough to avoid a swing.',
    'Tilt the pelvis up',
    'Pull down on the bar',
    'Still before each rep',
  ],
  'hanging-knee-raise': [
    'Hang with your feet together and draw your knees above your hips. Straighten your legs again under control.',
    'Knees toward the chest',
    'Active shoulders',
    'Feet do not swing behind you',
  ],
  'russian-twist': [
    'Sit leaning back with your knees bent and heels lifted. Turn your chest and take your hands to one hip, then the other.',
    'Shoulders turn with the hands',
    'Knees stay centred',
    'Sit long, do not slump',
  ],
  'dead-bug': [
    'Lie with your arms up and your knees over your hips. Lower one arm and the opposite leg toward the floor, return, and switch.',
    'No gap under the lower back',
    'Breathe out as you reach',
    'Resting limbs stay frozen',
  ],
  'bird-dog': [
    'From hands and knees, reach one arm forward and the opposite leg back. Hold for a moment, return, and change sides.',
    'Reach long, not high',
    'Balance a cup on your pelvis',
    'Look at the floor',
  ],
  'hollow-hold': [
    'Lie on your back and lift your shoulders and straight legs, arms by your ears. Hold this shallow dish shape, tucking your knees if needed.',
    'Lower back glued down',
    'Point the toes',
    'Raise the legs when you tire',
  ],
  superman: [
    'Lie face down with your arms ahead. Lift your arms, chest and legs a little way, hold for two seconds and lower.',
    'Lengthen as you lift',
    'Gaze stays down',
    'Glutes raise the legs',
  ],
  'ab-wheel-rollout': [
    'Kneel with the wheel under your shoulders. Roll forward as far as you can without your back sagging, then pull it back.',
    'Tuck the pelvis under',
    'Hips go forward with the wheel',
    'Arms stay straight',
  ],
};
