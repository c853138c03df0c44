import { readFamily } from '../table';

export const BIKE = readFamily(
  { implement: 'bike', modality: 'engine', measure: 'time', sports: ['bike', 'triathlon'] },
  `
cycling|Cycling|engine|quads glutes/calves||Indoor cycling;Spinning
standing-climb|Standing climb|engine|quads glutes/core|
aero-position|Aero position|engine|quads glutes/core|
single-leg-pedalling|Single-leg pedalling|engine|hips quads/hamstrings|perSide|Single-leg pedaling
`,
);
