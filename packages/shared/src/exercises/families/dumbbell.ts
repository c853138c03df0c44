import { readFamily } from '../table';

export const DUMBBELL = readFamily(
  { implement: 'dumbbell', modality: 'weightlifting', measure: 'loadReps', sports: ['gym'] },
  `
dumbbell-bench-press|Dumbbell bench press|push|chest/triceps shoulders|pair bench|Dumbbell bench;Dumbbell chest press
incline-dumbbell-press|Incline dumbbell press|push|chest/shoulders triceps|pair bench|Incline dumbbell bench press
dumbbell-floor-press|Dumbbell floor press|push|chest triceps/shoulders|pair functional
dumbbell-fly|Dumbbell fly|isolation|chest/shoulders|pair bench|Chest fly
incline-dumbbell-fly|Incline dumbbell fly|isolation|chest/shoulders|pair bench|Incline chest fly
dumbbell-pullover|Dumbbell pullover|pull|chest back/triceps|bench swim|Pullover
dumbbell-shoulder-press|Dumbbell shoulder press|push|shoulders/triceps|pair functional|Dumbbell overhead press;Dumbbell press
seated-dumbbell-press|Seated dumbbell press|push|shoulders/triceps|pair bench|Seated dumbbell overhead press;Seated dumbbell shoulder press
arnold-press|Arnold press|push|shoulders/triceps|pair bench
lateral-raise|Lateral raise|isolation|shoulders|pair|Side raise;Side lateral raise
front-raise|Front raise|isolation|shoulders|pair
rear-delt-fly|Rear delt fly|isolation|shoulders/back|pair|Reverse fly;Rear delt reverse fly
dumbbell-shrug|Dumbbell shrug|isolation|back/forearms|pair
dumbbell-row|Dumbbell row|pull|back/biceps|perSide bench|One-arm dumbbell row;Bent-over one-arm row
bent-over-dumbbell-row|Bent-over dumbbell row|pull|back/biceps shoulders|pair functional
chest-supported-row|Chest-supported row|pull|back/biceps shoulders|pair bench|Incline row;Chest-supported incline row
renegade-row|Renegade row|pull|back core/biceps|functional crossfit
dumbbell-curl|Dumbbell curl|isolation|biceps/forearms|pair|Biceps curl;Curl
hammer-curl|Hammer curl|isolation|biceps forearms|pair
incline-curl|Incline curl|isolation|biceps|pair bench|Seated incline curl
concentration-curl|Concentration curl|isolation|biceps|perSide bench
overhead-triceps-extension|Overhead triceps extension|isolation|triceps||Dumbbell triceps extension
triceps-kickback|Triceps kickback|isolation|triceps|perSide bench
dumbbell-squat|Dumbbell squat|squat|quads glutes/forearms|pair functional
dumbbell-split-squat|Dumbbell split squat|lunge|quads glutes/hamstrings|pair perSide functional|Split squat
bulgarian-split-squat|Bulgarian split squat|lunge|quads glutes/hamstrings|pair perSide bench run bike|BSS;Rear-foot-elevated split squat
dumbbell-lunge|Dumbbell lunge|lunge|quads glutes/hamstrings|pair functional hyrox|Dumbbell walking lunge
dumbbell-step-up|Dumbbell step-up|lunge|quads glutes/calves|pair perSide box functional bike
dumbbell-romanian-deadlift|Dumbbell Romanian deadlift|hinge|hamstrings glutes/back|pair functional|Dumbbell RDL
single-leg-romanian-deadlift|Single-leg Romanian deadlift|hinge|hamstrings glutes/core|perSide run functional triathlon|Single-leg RDL;Single-leg deadlift
dumbbell-side-bend|Dumbbell side bend|trunk|core|perSide|Side bend
dumbbell-snatch|Dumbbell snatch|hinge|glutes shoulders/hamstrings back|crossfit functional|Alternating dumbbell snatch
dumbbell-thruster|Dumbbell thruster|squat|quads shoulders/glutes triceps|pair crossfit functional hyrox
devil-press|Devil press|hinge|shoulders glutes/chest hamstrings|pair crossfit functional|Devil's press
`,
);
