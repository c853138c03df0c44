import type { GuideTexts } from '../guide';

export const GYMNASTICS: GuideTexts = {
  'kipping-pull-up': [
    'Swing between an arch and a hollow under the bar. From the hollow, pop your hips and pull your chin over, then push away into the next swing. Learn strict pull-ups first.',
    'Swing from the shoulders',
    'Legs long and together',
    'Push back at the top',
  ],
  'chest-to-bar-pull-up': [
    'Take a slightly wider grip and pull, strict or kipping, until the bar touches below your collarbones. Return to straight arms.',
    'Elbows drive behind you',
    'Lean back and lift the chest',
    'Make clear contact',
  ],
  'toes-to-bar': [
    'From an arch, press down on the bar and fold so that both feet touch it between your hands. Bring your heels back behind the bar to link reps.',
    'Lean back before the legs rise',
    'Flick the toes at the end',
    'Pull the feet down actively',
  ],
  'knees-to-elbows': [
    'Hang from the bar, tip your torso back and tuck until your knees touch your elbows. Extend fully below.',
    'Lift the hips, not only the knees',
    'Arms nearly straight',
    'Keep the tuck tight',
  ],
  'bar-muscle-up': [
    'Glide into a big arch, then lift your hips toward the bar with long arms. Throw your chest over it and press to support.',
    'Pull the bar to your hips',
    'Let the hands turn over',
    'Both elbows come over together',
  ],
  'ring-muscle-up': [
    'Hang from the rings and pull them to your lower chest. Dive your shoulders through into a deep dip and press to straight arms.',
    'Rings stay close',
    'Fast sit-up in the turnover',
    'Catch with hands by the ribs',
  ],
  'ring-dip': [
    'Hold a steady support on the rings. Lower until your shoulders touch them and press until your elbows lock.',
    'Straps brush the arms',
    'Turn the rings out on top',
    'Do not drop into the bottom',
  ],
  'ring-row': [
    'Hold the rings and lean back on straight arms. Pull them to the sides of your chest. Walk your feet forward to make it harder.',
    'Hips do not lead',
    'Wrists straight',
    'Finish with shoulders back',
  ],
  'handstand-push-up': [
    'Kick up with your heels on a wall. Lower your head to a mat slightly ahead of your hands and press back to locked arms.',
    'Land the head gently in a tripod',
    'Elbows point away from the wall',
    'Ribs in as you press',
  ],
  'handstand-hold': [
    'Place your hands shoulder width apart and kick up, at a wall until you can balance. Stack wrists, shoulders, hips and feet and hold.',
    'Push tall through the shoulders',
    'Balance with the fingertips',
    'Know how to cartwheel out',
  ],
  'handstand-walk': [
    'Kick up and let your feet tip just past your hands. Shift your weight from side to side and take small steps to follow them.',
    'Elbows locked',
    'Look between the hands',
    'Keep the legs tight',
  ],
  'wall-walk': [
    'Lie face down with your feet at a wall and push up. Walk your feet up and your hands back until your chest is near the wall, then walk down.',
    'High first step',
    'Stay hollow',
    'Save strength for the descent',
  ],
  'l-sit': [
    'Press down on parallettes or dip bars until your hips lift. Hold your legs straight out in front, or tucked while you build strength.',
    'Push the shoulders down',
    'Lock the knees',
    'Heels at hip height',
  ],
  'pistol-squat': [
    'Stand on one leg with the other held out ahead. Squat all the way down and stand without the free foot touching. Alternate legs.',
    'Reach forward to balance',
    'Working heel stays down',
    'Do not collapse into the bottom',
  ],
  'rope-climb': [
    'Reach high, lift your knees and clamp the rope between your feet. Stand on the clamp, move your hands up and repeat. Descend hand under hand.',
    'Legs climb, arms hold',
    'Secure the feet before you stand',
    'Never slide through your hands',
  ],
  'burpee-box-jump-over': [
    'Do a burpee facing the box, jump onto it with both feet and get down on the far side. Turn and drop for the next rep.',
    'Step up close to the box',
    'Stay low on top',
    'Turn as you step down',
  ],
  'bar-facing-burpee': [
    'Lie chest-down facing a loaded barbell. Get up, jump over it and turn to face it again.',
    'Head stays behind the bar',
    'Jump only as high as needed',
    'Use the same footwork each rep',
  ],
};
