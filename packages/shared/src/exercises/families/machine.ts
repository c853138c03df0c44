import { readFamily } from '../table';

export const MACHINE = readFamily(
  { implement: 'machine', modality: 'weightlifting', measure: 'loadReps', sports: ['gym'] },
  `
leg-press|Leg press|squat|quads glutes/hamstrings|bike
hack-squat|Hack squat|squat|quads/glutes|
smith-machine-squat|Smith machine squat|squat|quads glutes||Smith squat
leg-extension|Leg extension|isolation|quads||Quad extension
lying-leg-curl|Lying leg curl|isolation|hamstrings/calves||Leg curl;Hamstring curl
seated-leg-curl|Seated leg curl|isolation|hamstrings|
hip-abduction|Hip abduction|isolation|glutes hips||Hip abductor
hip-adduction|Hip adduction|isolation|hips||Hip adductor
standing-calf-raise|Standing calf raise|isolation|calves|run
seated-calf-raise|Seated calf raise|isolation|calves|run|Seated calf raise (plate loaded)
machine-chest-press|Machine chest press|push|chest/triceps shoulders||Chest press;Iso-lateral chest press
smith-machine-bench-press|Smith machine bench press|push|chest/triceps shoulders|bench
pec-deck|Pec deck|isolation|chest||Machine chest fly;Machine fly;Butterfly (pec deck)
reverse-pec-deck|Reverse pec deck|isolation|shoulders/back||Machine reverse fly;Machine rear delt reverse fly
machine-shoulder-press|Machine shoulder press|push|shoulders/triceps||Seated machine shoulder press;Shoulder press (plate loaded)
machine-row|Machine row|pull|back/biceps||Seated machine row;Iso-lateral row
assisted-pull-up|Assisted pull-up|pull|back/biceps|reps
assisted-dip|Assisted dip|push|chest triceps/shoulders|reps|Assisted triceps dip;Assisted chest dip
back-extension|Back extension|hinge|back glutes/hamstrings|reps crossfit|Hyperextension;Back extension (hyperextension);Hip extension
ghd-sit-up|GHD sit-up|trunk|core/hips quads|reps crossfit gymnastics|GHD
`,
);
