import { readFamily } from '../table';

export const BODYWEIGHT = readFamily(
  { implement: 'bodyweight', modality: 'gymnastics', measure: 'reps', sports: ['functional'] },
  `
push-up|Push-up|push|chest/triceps shoulders|gym crossfit|Press-up
hand-release-push-up|Hand-release push-up|push|chest/triceps shoulders|crossfit hyrox|HRPU;HR push-up
knee-push-up|Knee push-up|push|chest/triceps|gym|Kneeling push-up
incline-push-up|Incline push-up|push|chest/triceps|bench gym
decline-push-up|Decline push-up|push|chest shoulders/triceps|bench gym
diamond-push-up|Diamond push-up|push|triceps chest|gym|Close-grip push-up
pike-push-up|Pike push-up|push|shoulders/triceps|crossfit
bench-dip|Bench dip|push|triceps/chest|bench gym
dip|Dip|push|chest triceps/shoulders|dip-bars gym|Triceps dip;Chest dip;Weighted triceps dip;Weighted chest dip;Weighted dip
pull-up|Pull-up|pull|back/biceps|pull-up-bar gym crossfit|Strict pull-up;Weighted pull-up;Wide pull-up
chin-up|Chin-up|pull|back biceps|pull-up-bar gym|Chin;Weighted chin-up
inverted-row|Inverted row|pull|back/biceps|pull-up-bar gym|Australian pull-up
dead-hang|Dead hang|pull|forearms/back|pull-up-bar time hyrox|Bar hang
air-squat|Air squat|squat|quads glutes|crossfit|Bodyweight squat
jump-squat|Jump squat|jump|quads glutes/calves|hyrox bike
wall-sit|Wall sit|squat|quads/glutes|time hyrox bike
lunge|Lunge|lunge|quads glutes/hamstrings|hyrox crossfit|Forward lunge;Walking lunge
reverse-lunge|Reverse lunge|lunge|glutes quads/hamstrings|run
lateral-lunge|Lateral lunge|lunge|quads hips/glutes|run|Side lunge
jumping-lunge|Jumping lunge|jump|quads glutes/calves|crossfit|Split jump
step-up|Step-up|lunge|quads glutes|box crossfit run|Box step-up
glute-bridge|Glute bridge|hinge|glutes/hamstrings|gym run bike
single-leg-glute-bridge|Single-leg glute bridge|hinge|glutes/hamstrings core|perSide run triathlon
nordic-curl|Nordic curl|isolation|hamstrings|gym run|Nordic hamstring curl
calf-raise|Calf raise|isolation|calves|gym run|Bodyweight standing calf raise
single-leg-calf-raise|Single-leg calf raise|isolation|calves|perSide run triathlon|Single-leg standing calf raise
donkey-kick|Donkey kick|isolation|glutes|perSide|Glute kickback on floor
burpee|Burpee|jump|quads chest/shoulders core|crossfit hyrox
box-jump|Box jump|jump|quads glutes/calves|box crossfit|BJ
broad-jump|Broad jump|jump|glutes quads/calves|hyrox|Standing long jump
jumping-jack|Jumping jack|jump|calves/shoulders hips|engine|Star jump
mountain-climber|Mountain climber|trunk|core/hips shoulders|
bear-crawl|Bear crawl|carry|core shoulders/quads|distance
`,
);
