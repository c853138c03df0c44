import { readFamily } from '../table';

export const TRUNK = readFamily(
  { implement: 'bodyweight', modality: 'gymnastics', measure: 'reps', sports: ['functional', 'gym'] },
  `
plank|Plank|trunk|core/shoulders|time run bike swim triathlon|Front plank;Forearm plank;Plank hold
side-plank|Side plank|trunk|core/hips|time perSide run triathlon
copenhagen-plank|Copenhagen plank|trunk|hips core|time perSide bench run
sit-up|Sit-up|trunk|core/hips|crossfit|AbMat sit-up
crunch|Crunch|trunk|core|
bicycle-crunch|Bicycle crunch|trunk|core/hips|
reverse-crunch|Reverse crunch|trunk|core|
v-up|V-up|trunk|core/hips|crossfit|Jackknife sit-up
lying-leg-raise|Lying leg raise|trunk|core/hips||Leg raise;Flat leg raise
hanging-leg-raise|Hanging leg raise|trunk|core/hips forearms|pull-up-bar
hanging-knee-raise|Hanging knee raise|trunk|core/hips|pull-up-bar crossfit|Knee raise
russian-twist|Russian twist|trunk|core|
dead-bug|Dead bug|trunk|core|run bike triathlon
bird-dog|Bird dog|trunk|core/glutes back|run bike
hollow-hold|Hollow hold|trunk|core|time crossfit swim|Hollow body hold
superman|Superman|trunk|back/glutes|swim
ab-wheel-rollout|Ab wheel rollout|trunk|core/back shoulders|ab-wheel|Ab wheel;Ab rollout
`,
);
