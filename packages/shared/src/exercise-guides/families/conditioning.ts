import type { GuideTexts } from '../guide';

export const CONDITIONING: GuideTexts = {
  'ski-erg': [
    'Reach up to the handles and drive them down by crunching and hinging. Finish with your hands beside your thighs, then stand and reach again.',
    'Drop your bodyweight onto the handles',
    'Hinge more than you squat',
    'Relax on the way up',
  ],
  'row-erg': [
    'Strap in and slide forward until your shins are vertical. Push with your legs, lean back and pull the handle to your lower ribs. Return in the opposite order.',
    'Legs, body, arms',
    'Recover slower than you drive',
    'Chain stays level',
  ],
  'air-bike': [
    'Set the saddle so that your knee is slightly bent at the bottom. Pedal while pushing and pulling the handles. Resistance rises with speed.',
    'Pull as well as push',
    'Start easier than feels right',
    'Knees track straight',
  ],
  'sled-push': [
    'Grip the poles and lean in until your body slopes toward the sled. Drive with steady steps until the whole sled crosses the line.',
    'Hips level with or below shoulders',
    'Keep it moving once it starts',
    'Push through the forefoot',
  ],
  'sled-pull': [
    'Take up the slack in the rope, sit back and haul the sled toward you. Walk backward with long arms or pull hand over hand, staying inside your box.',
    'Let legs and bodyweight work',
    'Reach far down the rope',
    'Drop the spare rope to one side',
  ],
  'burpee-broad-jump': [
    'Touch your chest to the floor, bring your feet up behind your hands and jump forward off both feet. Place your hands close to where you land and repeat.',
    'Take off and land with feet level',
    'No extra steps',
    'Medium jumps, steady rhythm',
  ],
  'sandbag-lunge': [
    'Lay the bag across your shoulders and lunge forward until the trailing knee touches the floor. Stand fully between steps and alternate legs.',
    'Bag high on the back',
    'Knee touches every time',
    'Do not put the bag down',
  ],
  'sandbag-carry': [
    'Lift the bag to your lap, wrap both arms around it and stand. Walk with it held high on your chest.',
    'Squeeze it into you',
    'Do not lean far back',
    'Take short breaths',
  ],
  'wall-ball': [
    'Hold the ball under your chin and squat below parallel. Stand fast, throw it to the target, and catch it as you sink into the next squat.',
    'Legs throw the ball',
    'Hands under it, elbows in',
    'Rest the arms while it flies',
  ],
  'ball-slam': [
    'Lift a non-bouncing ball overhead and rise onto your toes. Throw it down just ahead of your feet, and squat to pick it up.',
    'Slam with the trunk',
    'Follow the ball down',
    'Keep your face clear of a rebound',
  ],
  'medicine-ball-clean': [
    'Deadlift the ball from between your feet, extend and shrug. Drop under it, catch it at your chest in a full squat and stand.',
    'Do not curl the ball',
    'Hands slide around it',
    'Open the hips before you drop',
  ],
  'single-under': [
    'Hold the handles by your hips and turn the rope from your wrists. Hop once for each turn, just high enough to clear it.',
    'Elbows close',
    'Bounce on the balls of the feet',
    'Eyes straight ahead',
  ],
  'double-under': [
    'Jump a little higher than for singles and spin the rope under you twice. Keep the same upright bounce from rep to rep.',
    'Fast wrists, slow jump',
    'Hands slightly in front',
    'Do not pike or kick back',
  ],
  'battle-ropes': [
    'Hold an end in each hand and settle into a quarter squat with some slack in the rope. Whip your arms up and down alternately.',
    'Send waves to the anchor',
    'Hips stay low',
    'Do not hold your breath',
  ],
};
