import { readFamily } from '../table';

export const MOBILITY = readFamily(
  { implement: 'bodyweight', modality: 'gymnastics', measure: 'time', sports: ['functional'] },
  `
hip-flexor-stretch|Hip flexor stretch|mobility|hips/quads|perSide run bike triathlon
couch-stretch|Couch stretch|mobility|quads hips|perSide crossfit bike
hamstring-stretch|Hamstring stretch|mobility|hamstrings|perSide run bike
quad-stretch|Quad stretch|mobility|quads|perSide run
calf-stretch|Calf stretch|mobility|calves|perSide run hyrox
pigeon-stretch|Pigeon stretch|mobility|glutes hips|perSide run|Pigeon pose
worlds-greatest-stretch|World's greatest stretch|mobility|hips/back hamstrings|reps perSide hyrox
cat-cow|Cat-cow|mobility|back/core|reps bike
childs-pose|Child's pose|mobility|back/shoulders|swim
downward-dog|Downward dog|mobility|hamstrings calves/shoulders|run
cobra-stretch|Cobra stretch|mobility|core/hips|bike|Cobra
inchworm|Inchworm|mobility|hamstrings/core shoulders|reps crossfit
leg-swing|Leg swing|mobility|hips/hamstrings|reps perSide run triathlon
arm-circles|Arm circles|mobility|shoulders|reps swim
`,
);
