import { readFamily } from '../table';

export const SWIM = readFamily(
  { implement: 'pool', modality: 'engine', measure: 'distance', sports: ['swim'] },
  `
freestyle|Freestyle|engine|back shoulders/core|triathlon|Free;Front crawl
backstroke|Backstroke|engine|back shoulders/core||Back crawl
breaststroke|Breaststroke|engine|chest hips/quads||Breast
butterfly|Butterfly|engine|back shoulders/core chest||Fly
swim-kick|Kick|engine|quads hips/calves|triathlon|Swim kick;Kickboard
swim-pull|Pull|engine|back shoulders|triathlon|Swim pull;Pull buoy
catch-up-drill|Catch-up drill|engine|back shoulders|triathlon|Catch-up
fingertip-drag-drill|Fingertip drag drill|engine|shoulders back|triathlon|Fingertip drag
side-kick-drill|Side kick drill|engine|core hips|triathlon|Side kick
sculling|Sculling|engine|forearms/shoulders|triathlon|Scull
dolphin-kick|Dolphin kick|engine|core/hips quads||Fly kick
sighting-drill|Sighting drill|engine|back shoulders/core|triathlon|Sighting
`,
);
