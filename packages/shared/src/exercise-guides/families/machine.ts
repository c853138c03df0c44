import type { GuideTexts } from '../guide';

export const MACHINE: GuideTexts = {
  'leg-press': [
    'Place your feet shoulder width apart in the middle of the platform and release the stops. Lower until your knees pass a right angle and press back up.',
    'Tailbone stays on the seat',
    'Do not snap the knees straight',
    'Push through heels and midfoot',
  ],
  'hack-squat': [
    'Stand under the shoulder pads with your back on the sled. Slide down as deep as your heels allow and push the platform away.',
    'Back flat on the pad',
    'Let the knees travel forward',
    'No bounce off the stops',
  ],
  'smith-machine-squat': [
    'Set the safety stops, take the bar on your upper back and place your feet slightly ahead of it. Unhook, squat to parallel or lower, and stand.',
    'Follow the rail, do not lean on it',
    'Even pressure through both feet',
    'Check the hooks when you rack',
  ],
  'leg-extension': [
    'Line your knees up with the pivot and set the pad just above your ankles. Straighten your legs, hold briefly and lower.',
    'Pull yourself into the seat',
    'Toes up',
    'Do not kick the pad',
  ],
  'lying-leg-curl': [
    'Lie face down with the pad behind your ankles and your knees just off the bench. Curl your heels toward your glutes and lower until nearly straight.',
    'Hips pressed down',
    'Squeeze at the top',
    'Slow for the last third',
  ],
  'seated-leg-curl': [
    'Lock the thigh pad down and rest your lower calves on the roller. Bend your knees as far as possible and let them straighten slowly.',
    'Knees level with the pivot',
    'Lean forward for more stretch',
    'Do not slide down the seat',
  ],
  'hip-abduction': [
    'Sit with the pads outside your knees. Push them apart as far as you can and return without letting the plates touch.',
    'Push with the knees, not the feet',
    'Hold the widest point',
    'Pelvis stays still',
  ],
  'hip-adduction': [
    'Sit with the pads inside your knees at a comfortable stretch. Squeeze your legs together and open them gradually.',
    'Start narrower than your limit',
    'Touch the pads softly',
    'Control the opening',
  ],
  'standing-calf-raise': [
    'Stand under the pads with the balls of your feet on the step. Sink your heels low, then rise as high as you can.',
    'Knees straight',
    'Pause in the stretch',
    'Press through the big toes',
  ],
  'seated-calf-raise': [
    'Sit with the pad on your lower thighs and your heels off the step. Raise your heels fully and lower them below the platform.',
    'No bouncing',
    'Hands do not pull the pad',
    'Ankles stay in line',
  ],
  'machine-chest-press': [
    'Adjust the seat so that the handles are at mid-chest. Press until your arms are straight and return until your chest stretches.',
    'Shoulders stay on the backrest',
    'Elbows follow the handles',
    'Stop short of the stack',
  ],
  'smith-machine-bench-press': [
    'Position the bench so that the bar meets your lower chest, and set the stops. Twist the bar off its hooks, lower it and press.',
    'Test the bar path unloaded',
    'Bar low in the palms',
    'Upper back tight',
  ],
  'pec-deck': [
    'Sit with the handles at chest height and your arms open. Bring them together in front of you and open until your hands are level with your shoulders.',
    'Chest proud as the hands meet',
    'Elbows stay lifted',
    'Do not overstretch behind you',
  ],
  'reverse-pec-deck': [
    'Sit facing the pad and hold the handles ahead at shoulder height. Open your arms until they are in line with your body.',
    'Push the hands outward',
    'Chest stays against the pad',
    'Keep the traps quiet',
  ],
  'machine-shoulder-press': [
    'Set the seat so that the handles start beside your shoulders. Press overhead and lower until your hands pass your ears.',
    'Lower back supported',
    'Forearms under the grips',
    'Smooth into lockout',
  ],
  'machine-row': [
    'Set the chest pad so that you can only just reach the handles. Pull until your elbows pass your torso and release to a full reach.',
    'Do not peel off the pad',
    'Shoulder blades move first',
    'Loose hands, strong elbows',
  ],
  'assisted-pull-up': [
    'Choose the counterweight, grip the handles and kneel on the pad. Pull your chin above your hands and lower to straight arms. Log the help as a negative load.',
    'Hips stay over the knees',
    'Use the whole range',
    'Step off with the pad at the top',
  ],
  'assisted-dip': [
    'Hold the dip handles and kneel on the counterweighted pad. Bend your elbows to a right angle and press up. Log the assistance as a negative load.',
    'Shoulders stay down',
    'Elbows point backward',
    'Do not push the pad with your knees',
  ],
  'back-extension': [
    'Set the pad just below your hip crease and hook your heels. Fold forward and raise your torso until it lines up with your legs.',
    'Press the hips into the pad',
    'Stop at a straight line',
    'Rise without swinging',
  ],
  'ghd-sit-up': [
    'Sit with your hips just behind the pad and your feet secured. Reach back toward the floor, then straighten your knees sharply to sit up and touch the rollers. Build range and volume over weeks.',
    'Kick the legs straight to rise',
    'Stay braced at the bottom',
    'Begin with level, not the floor',
  ],
};
