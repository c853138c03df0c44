import { readFamily } from '../table';

export const BAND = readFamily(
  { implement: 'band', modality: 'weightlifting', measure: 'reps', sports: ['functional', 'gym'] },
  `
band-pull-apart|Band pull-apart|isolation|shoulders/back|swim|Pull-apart
band-external-rotation|Band external rotation|isolation|shoulders|perSide swim triathlon|External rotation
lateral-band-walk|Lateral band walk|isolation|glutes hips|run triathlon|Crab walk
`,
);
