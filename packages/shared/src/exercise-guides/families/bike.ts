import type { GuideTexts } from '../guide';

export const BIKE: GuideTexts = {
  cycling: [
    'Sit with your hands on the hoods and a slight bend in the knee at the bottom of the stroke. Choose a gear that holds the target at about 80 to 95 rpm.',
    'Soft elbows',
    'Hips still on the saddle',
    'Shift before the cadence drops',
  ],
  'standing-climb': [
    'Shift one or two gears harder and rise as a pedal goes down. Let the bike sway a little beneath you, and shift back as you sit.',
    'Weight over the pedals',
    'Light hands',
    'Saddle brushes the back of the legs',
  ],
  'aero-position': [
    'On a clear road or a trainer, rest your forearms on the pads and roll your pelvis forward. Build up the time in position, and sit up to brake or turn.',
    'Head low, eyes up',
    'Narrow the shoulders',
    'Let the pads carry you',
  ],
  'single-leg-pedalling': [
    'On a trainer in an easy gear, unclip one foot and hold it clear. Pedal with the other for the set time, then swap.',
    'Smooth over the top',
    'Scrape back at the bottom',
    'Stop when the stroke knocks',
  ],
};
