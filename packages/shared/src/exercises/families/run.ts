import { readFamily } from '../table';

export const RUN = readFamily(
  { implement: 'bodyweight', modality: 'engine', measure: 'distance', sports: ['run', 'triathlon'] },
  `
running|Running|engine|quads calves/hamstrings glutes|hyrox crossfit
strides|Strides|engine|hamstrings glutes/calves|
hill-sprint|Hill sprint|engine|glutes calves/quads|hyrox
a-skip|A-skip|jump|hips calves|time
b-skip|B-skip|jump|hamstrings hips/calves|time
high-knees|High knees|jump|hips/calves core|time functional
butt-kicks|Butt kicks|jump|hamstrings/calves|time|Heel flicks
bounding|Bounding|jump|glutes calves/hamstrings|time
pogo-hops|Pogo hops|jump|calves|reps|Pogo jumps;Ankle hops
carioca|Carioca|jump|hips/core|time|Grapevine
`,
);
