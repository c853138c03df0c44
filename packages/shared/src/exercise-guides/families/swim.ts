import type { GuideTexts } from '../guide';

export const SWIM: GuideTexts = {
  freestyle: [
    'Swim face down with a steady flutter kick. Enter each hand ahead of its shoulder, catch the water and press back to your thigh, rolling to the side to breathe.',
    'Look at the bottom',
    'High elbow in the catch',
    'Exhale under water',
  ],
  backstroke: [
    'Lie on your back and kick from the hips. Lift each straight arm over, enter little finger first and push the water toward your feet.',
    'Head still, hips up',
    'Roll shoulder to chin',
    'Count strokes from the flags',
  ],
  breaststroke: [
    'From a glide, sweep your hands out and in as you rise to breathe. Shoot them forward while your heels draw up and whip around.',
    'Pull, breathe, kick, glide',
    'Feet turned out',
    'Knees narrower than ankles',
  ],
  butterfly: [
    'Press your chest down as both hands enter, then pull to your hips and swing your arms forward low over the water. Kick once on entry and once on exit.',
    'Chin skims the surface',
    'Head goes in before the hands',
    'Move forward, not up',
  ],
  'swim-kick': [
    "Hold a board at arm's length and travel by flutter kick alone. Keep the kick narrow, with your heels just breaking the surface.",
    'Kick from the hips',
    'Floppy ankles',
    'Do not press the board down',
  ],
  'swim-pull': [
    'Put a buoy between your thighs and swim freestyle without kicking. Use the extra lift to lengthen each stroke.',
    'Legs trail together',
    'Keep rotating',
    'Finish past the hip',
  ],
  'catch-up-drill': [
    'Swim freestyle, but leave one arm stretched ahead until the other arrives beside it. Only then start the next pull.',
    'Hands meet at shoulder width',
    'Keep the kick going',
    'Lead arm does not sink',
  ],
  'fingertip-drag-drill': [
    'Swim easy freestyle and trail your fingertips along the surface from hip to entry. Roll enough to make room for the arm.',
    'Elbow points at the ceiling',
    'Forearm hangs loose',
    'Hand passes close to the body',
  ],
  'side-kick-drill': [
    'Kick on your side with the lower arm ahead and the upper one on your thigh. Turn your head to breathe, and change sides each length.',
    'Top shoulder stays dry',
    'Cheek near the lead arm',
    'Kick evenly both ways',
  ],
  sculling: [
    'Float face down with your arms ahead and hands below your elbows. Sweep your forearms out and in, tilting your palms to move slowly forward.',
    'Upper arms stay still',
    'Feel constant pressure on the palms',
    'Do not pull backward',
  ],
  'dolphin-kick': [
    'Push off under water in a tight streamline. Send a wave from your chest through your hips to both feet, and surface before you are short of air.',
    'Kick up as well as down',
    'Hands stay steady',
    'Small, quick undulations',
  ],
  'sighting-drill': [
    'Every six to eight freestyle strokes, lift your eyes just above the water to find a mark. Then turn your head to breathe and carry on.',
    'Crocodile eyes',
    'Look first, breathe to the side',
    'Kick harder while the head is up',
  ],
};
