import { readFamily } from '../table';

export const CONDITIONING = readFamily(
  { modality: 'engine', measure: 'distance', sports: [] },
  `
ski-erg|SkiErg|engine|back core/triceps|erg hyrox crossfit|Ski;Ski erg
row-erg|Row|engine|back quads/hamstrings biceps|erg hyrox crossfit functional|Rowing;Rower;Row erg;Rowing machine
air-bike|Air bike|engine|quads/shoulders|erg crossfit functional|Assault bike;Echo bike;Fan bike
sled-push|Sled push|carry|quads glutes/calves|sled weightlifting loadDistance hyrox functional|Prowler push
sled-pull|Sled pull|pull|back hamstrings/biceps forearms|sled weightlifting loadDistance hyrox
burpee-broad-jump|Burpee broad jump|jump|quads chest/glutes|bodyweight gymnastics hyrox|BBJ
sandbag-lunge|Sandbag lunge|lunge|quads glutes/core|sandbag weightlifting loadDistance hyrox|Sandbag walking lunge
sandbag-carry|Sandbag carry|carry|core back/glutes|sandbag weightlifting loadDistance functional crossfit|Bear-hug carry
wall-ball|Wall ball|squat|quads shoulders/glutes|ball weightlifting loadReps hyrox crossfit|Wall-ball shot;WB
ball-slam|Ball slam|hinge|core back/shoulders|ball weightlifting loadReps functional crossfit|Slam ball;Medicine ball slam;Med ball slam
medicine-ball-clean|Medicine ball clean|hinge|quads glutes/back|ball weightlifting loadReps crossfit|Med ball clean
single-under|Single-under|jump|calves|jump-rope reps crossfit functional|SU;Jump rope;Skipping
double-under|Double-under|jump|calves/forearms|jump-rope reps crossfit|DU;Dubs
battle-ropes|Battle ropes|engine|shoulders/core forearms|rope time functional
`,
);
