import { readFamily } from '../table';

export const GYMNASTICS = readFamily(
  { implement: 'bodyweight', modality: 'gymnastics', measure: 'reps', sports: ['crossfit'] },
  `
kipping-pull-up|Kipping pull-up|pull|back/biceps core|pull-up-bar|Butterfly pull-up
chest-to-bar-pull-up|Chest-to-bar pull-up|pull|back/biceps|pull-up-bar|C2B;CTB;Chest-to-bar;C2B pull-up
toes-to-bar|Toes-to-bar|trunk|core/back hips|pull-up-bar|T2B;TTB
knees-to-elbows|Knees-to-elbows|trunk|core/back|pull-up-bar|K2E;KTE
bar-muscle-up|Bar muscle-up|pull|back triceps/chest core|pull-up-bar|BMU
ring-muscle-up|Ring muscle-up|pull|back triceps/chest biceps|rings|Muscle-up;RMU;MU
ring-dip|Ring dip|push|chest triceps/shoulders|rings
ring-row|Ring row|pull|back/biceps|rings functional|TRX row
handstand-push-up|Handstand push-up|push|shoulders/triceps||HSPU;Strict HSPU;Kipping HSPU;Strict handstand push-up
handstand-hold|Handstand hold|push|shoulders/core|time|Handstand
handstand-walk|Handstand walk|carry|shoulders/core triceps|distance|HSW;HS walk
wall-walk|Wall walk|push|shoulders/core chest||Wall climb
l-sit|L-sit|trunk|core/hips triceps|time dip-bars|L-sit hold
pistol-squat|Pistol squat|squat|quads glutes/core|functional|Pistol;Single-leg squat
rope-climb|Rope climb|pull|back forearms/biceps core|rope
burpee-box-jump-over|Burpee box jump-over|jump|quads chest/glutes|box|BBJO
bar-facing-burpee|Bar-facing burpee|jump|quads chest/calves|barbell|Burpee over the bar;Burpee over bar;BFB
`,
);
