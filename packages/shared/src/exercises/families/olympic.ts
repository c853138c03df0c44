import { readFamily } from '../table';

export const OLYMPIC = readFamily(
  { implement: 'barbell', modality: 'weightlifting', measure: 'loadReps', sports: ['crossfit'] },
  `
snatch|Snatch|hinge|quads glutes shoulders/back hamstrings|gym|Squat snatch;Full snatch
power-snatch|Power snatch|hinge|glutes hamstrings/shoulders back quads|gym
hang-snatch|Hang snatch|hinge|quads glutes/shoulders back||Hang squat snatch
hang-power-snatch|Hang power snatch|hinge|glutes hamstrings/shoulders back||HPS
snatch-pull|Snatch pull|hinge|back glutes/hamstrings quads||Snatch high pull
snatch-balance|Snatch balance|squat|shoulders quads/core|
overhead-squat|Overhead squat|squat|quads glutes/shoulders core|gym|OHS
clean|Clean|hinge|quads glutes/back hamstrings|gym|Squat clean;Full clean
power-clean|Power clean|hinge|glutes hamstrings/back quads|gym|PC
hang-clean|Hang clean|hinge|quads glutes/back|gym|Hang squat clean
hang-power-clean|Hang power clean|hinge|glutes hamstrings/back||HPC
clean-pull|Clean pull|hinge|back glutes/hamstrings quads|
clean-and-jerk|Clean and jerk|hinge|quads glutes shoulders/back triceps|gym|C&J;CJ;Ground to overhead;G2OH;GTOH
push-press|Push press|push|shoulders/triceps quads|gym|PP
push-jerk|Push jerk|push|shoulders/triceps quads||Power jerk;Shoulder to overhead;S2OH;STOH
split-jerk|Split jerk|push|shoulders/triceps quads||Jerk
thruster|Thruster|squat|quads shoulders/glutes triceps|
sumo-deadlift-high-pull|Sumo deadlift high pull|hinge|glutes back/shoulders hamstrings||SDHP;SDLHP
`,
);
