import { readFamily } from '../table';

export const BARBELL = readFamily(
  { implement: 'barbell', modality: 'weightlifting', measure: 'loadReps', sports: ['gym'] },
  `
back-squat|Back squat|squat|quads glutes/hamstrings core|crossfit hyrox|Squat;Full squat;High-bar squat;Low-bar squat
front-squat|Front squat|squat|quads/glutes core|crossfit|FS
box-squat|Box squat|squat|glutes quads/hamstrings|box
zercher-squat|Zercher squat|squat|quads glutes/core back|functional
barbell-lunge|Barbell lunge|lunge|quads glutes/hamstrings|hyrox|Back-rack lunge
front-rack-lunge|Front-rack lunge|lunge|quads glutes/core|crossfit
deadlift|Deadlift|hinge|hamstrings glutes back/quads forearms|crossfit hyrox|DL;Conventional deadlift
sumo-deadlift|Sumo deadlift|hinge|glutes quads/hamstrings back hips|
romanian-deadlift|Romanian deadlift|hinge|hamstrings glutes/back|run hyrox|RDL
stiff-leg-deadlift|Stiff-leg deadlift|hinge|hamstrings/glutes back||Straight-leg deadlift;Stiff-legged deadlift;SLDL
deficit-deadlift|Deficit deadlift|hinge|hamstrings glutes back/quads|
rack-pull|Rack pull|hinge|back glutes/hamstrings forearms||Block pull
trap-bar-deadlift|Trap-bar deadlift|hinge|glutes quads/hamstrings back|functional|Hex-bar deadlift
good-morning|Good morning|hinge|hamstrings/glutes back|
hip-thrust|Hip thrust|hinge|glutes/hamstrings|bench run bike
bench-press|Bench press|push|chest/triceps shoulders|bench|Bench;Flat bench press
incline-bench-press|Incline bench press|push|chest/shoulders triceps|bench|Incline bench
decline-bench-press|Decline bench press|push|chest/triceps|bench
close-grip-bench-press|Close-grip bench press|push|triceps chest/shoulders|bench|CGBP;Close-grip bench
floor-press|Floor press|push|chest triceps/shoulders|
overhead-press|Overhead press|push|shoulders/triceps core|crossfit|OHP;Press;Strict press;Military press;Shoulder press;Standing military press;Strict military press
seated-overhead-press|Seated overhead press|push|shoulders/triceps|bench
landmine-press|Landmine press|push|shoulders/chest triceps|perSide functional
barbell-row|Barbell row|pull|back/biceps shoulders||Bent-over row
pendlay-row|Pendlay row|pull|back/biceps hamstrings|
t-bar-row|T-bar row|pull|back/biceps||Landmine row
upright-row|Upright row|pull|shoulders/back biceps|
barbell-shrug|Barbell shrug|isolation|back/forearms||Shrug
barbell-curl|Barbell curl|isolation|biceps/forearms||Barbell biceps curl;EZ-bar curl;EZ-bar biceps curl
preacher-curl|Preacher curl|isolation|biceps/forearms|bench|EZ-bar preacher curl
skull-crusher|Skull crusher|isolation|triceps|bench|Lying triceps extension;Barbell triceps extension
wrist-curl|Wrist curl|isolation|forearms|bench|Seated wrist curl
`,
);
