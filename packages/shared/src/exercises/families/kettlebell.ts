import { readFamily } from '../table';

export const KETTLEBELL = readFamily(
  { implement: 'kettlebell', modality: 'weightlifting', measure: 'loadReps', sports: ['functional'] },
  `
kettlebell-swing|Kettlebell swing|hinge|glutes hamstrings/core back|crossfit hyrox|Swing;KBS;Russian swing
american-kettlebell-swing|American kettlebell swing|hinge|glutes hamstrings/shoulders core|crossfit|American swing
one-arm-kettlebell-swing|One-arm kettlebell swing|hinge|glutes hamstrings/core forearms||One-arm swing
goblet-squat|Goblet squat|squat|quads glutes/core|gym|Dumbbell goblet squat
kettlebell-deadlift|Kettlebell deadlift|hinge|glutes hamstrings/back|
kettlebell-clean|Kettlebell clean|hinge|glutes hamstrings/back|perSide
kettlebell-press|Kettlebell press|push|shoulders/triceps core|perSide|Kettlebell shoulder press
kettlebell-snatch|Kettlebell snatch|hinge|glutes shoulders/hamstrings back|perSide crossfit
kettlebell-row|Kettlebell row|pull|back/biceps|perSide
turkish-get-up|Turkish get-up|trunk|core shoulders/glutes||TGU;Get-up
kettlebell-windmill|Kettlebell windmill|trunk|core/shoulders hamstrings|perSide|Windmill
kettlebell-halo|Kettlebell halo|mobility|shoulders/core||Halo
double-kettlebell-clean|Double kettlebell clean|hinge|glutes hamstrings/back|pair|Double clean
double-kettlebell-press|Double kettlebell press|push|shoulders/triceps core|pair|Double press
double-kettlebell-front-squat|Double kettlebell front squat|squat|quads glutes/core|pair|Double front squat
farmers-carry|Farmers carry|carry|forearms core/back|pair loadDistance hyrox crossfit|Farmers walk;Dumbbell farmers carry
suitcase-carry|Suitcase carry|carry|core forearms|perSide loadDistance
overhead-carry|Overhead carry|carry|shoulders core|perSide loadDistance|Waiter's walk
`,
);
