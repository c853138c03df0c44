import type { GuideTexts } from '../guide';

export const BAND: GuideTexts = {
  'band-pull-apart': [
    'Hold a light band ahead of you at shoulder height. Spread your straight arms until it touches your chest and return slowly.',
    'Pinch the shoulder blades',
    'Do not flare the ribs',
    'Keep some tension in front',
  ],
  'band-external-rotation': [
    'Anchor a band at elbow height and hold it in the far hand, elbow bent at your side. Turn your forearm outward and bring it back across your stomach.',
    'Trap a towel under the elbow',
    'Forearm stays level',
    'Choose a very light band',
  ],
  'lateral-band-walk': [
    'Loop a band around your lower shins and sit into a quarter squat. Step sideways for the set count, then come back.',
    'Toes face forward',
    'Never let the band go slack',
    'Head stays at one height',
  ],
};
