import type { GuideTexts } from '../guide';

export const CABLE: GuideTexts = {
  'lat-pulldown': [
    'Sit with your thighs under the pads and take a wide overhand grip. Pull the bar to your upper chest and let it rise until your arms are straight.',
    'Shoulders down first',
    'Elbows toward the ribs',
    'Lean back only a little',
  ],
  'close-grip-pulldown': [
    'Attach a narrow handle and sit tall under it. Draw it to your breastbone with your elbows in front of you, then return to a long reach.',
    'Lift the chest to the handle',
    'Elbows finish at your sides',
    'Let the lats stretch at the top',
  ],
  'straight-arm-pulldown': [
    'Face a high pulley, step back and hinge slightly with your arms overhead. Sweep the bar down to your thighs without bending your elbows.',
    'Push with the heels of your hands',
    'Draw a wide arc',
    'Trunk stays still',
  ],
  'seated-cable-row': [
    'Sit with your feet on the plate and knees slightly bent. Pull the handle to your stomach while sitting tall and reach forward again.',
    'Do not rock to move the stack',
    'Shoulders low',
    'Pause against the body',
  ],
  'face-pull': [
    'Set a rope at head height and step back. Pull it toward your eyes, parting your hands until they finish beside your ears.',
    'Elbows high and wide',
    'Thumbs point behind you',
    'Do not poke the chin forward',
  ],
  'cable-crossover': [
    'Stand a step ahead of two high pulleys with a handle in each hand. Bring your hands down and together in front of your waist, then open slowly.',
    'Stagger your feet',
    'Think of bringing the elbows together',
    'Do not let the cables yank you back',
  ],
  'low-cable-fly': [
    'Take the handles of two low pulleys with your palms forward. Scoop them up and in until they meet at upper-chest height.',
    'Follow the line of the cables',
    'Arms stay long',
    'No shrug at the finish',
  ],
  'cable-lateral-raise': [
    'Stand side-on to a low pulley and take its handle in the far hand. Raise that arm out to shoulder height and lower it across your body.',
    'Lead with the elbow',
    'Keep tension at the bottom',
    'Do not tilt away to finish',
  ],
  'cable-curl': [
    'Face a low pulley and hold the bar underhand. Curl it to your shoulders and lower it without letting the stack rest.',
    'Stand half a step back',
    'Elbows pinned',
    'Even speed both ways',
  ],
  'triceps-pushdown': [
    'Grip a bar or rope on a high pulley with your elbows at your sides. Push down until your arms are straight and let your hands rise to chest height.',
    'Only the forearms move',
    'Do not lean your weight on it',
    'Squeeze at lockout',
  ],
  'cable-overhead-extension': [
    'Face away from the pulley with a rope behind your head and lean into a split stance. Straighten your arms ahead of you and bend them back to a deep stretch.',
    'Upper arms frame the head',
    'Spread the rope at the end',
    'Stomach tight against the pull',
  ],
  'cable-crunch': [
    'Kneel under a high pulley and hold the rope beside your head. Curl your ribs toward your pelvis and uncurl slowly.',
    'Round the spine',
    'Hips stay above the knees',
    'Arms only hold the rope',
  ],
  'cable-woodchop': [
    'Stand side-on to a high pulley with both hands on the handle. Turn and pull it diagonally to the outside of your far hip.',
    'Turn from the trunk',
    'Let the back foot pivot',
    'Eyes follow the hands',
  ],
  'pallof-press': [
    'Stand side-on to a chest-high pulley with the handle at your breastbone. Press it straight ahead, hold, and bring it back without turning.',
    'Hands stay on your centre line',
    'Hips and shoulders square',
    'Exhale as you press',
  ],
  'cable-pull-through': [
    'Face away from a low pulley with the rope between your legs. Let it draw your hips back, then thrust them forward to stand.',
    'Arms are only hooks',
    'Reach far between the legs',
    'Stop when the hips are straight',
  ],
  'cable-kickback': [
    'Cuff one ankle to a low pulley and lean on the frame. Drive that leg back and a little up, then bring the knee forward again.',
    'Lead with the heel',
    'Lower back does not arch',
    'Pelvis faces the stack',
  ],
};
