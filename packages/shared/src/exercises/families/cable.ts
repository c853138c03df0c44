import { readFamily } from '../table';

export const CABLE = readFamily(
  { implement: 'cable', modality: 'weightlifting', measure: 'loadReps', sports: ['gym'] },
  `
lat-pulldown|Lat pulldown|pull|back/biceps|swim|Pulldown;Wide-grip lat pulldown;Lat pulldown (machine)
close-grip-pulldown|Close-grip pulldown|pull|back/biceps||Close-grip lat pulldown
straight-arm-pulldown|Straight-arm pulldown|isolation|back/triceps|swim triathlon|Straight-arm lat pulldown
seated-cable-row|Seated cable row|pull|back/biceps|hyrox|Seated row;Cable row;Seated cable row - V grip (cable);Seated cable row - bar grip
face-pull|Face pull|pull|shoulders/back|swim
cable-crossover|Cable crossover|isolation|chest/shoulders||Cable fly;Cable fly crossover
low-cable-fly|Low cable fly|isolation|chest/shoulders||Low cable fly crossover
cable-lateral-raise|Cable lateral raise|isolation|shoulders|perSide
cable-curl|Cable curl|isolation|biceps/forearms||Cable biceps curl
triceps-pushdown|Triceps pushdown|isolation|triceps||Pushdown;Triceps rope pushdown;Triceps pressdown;Triceps pushdown (cable - straight bar);Cable triceps extension
cable-overhead-extension|Cable overhead extension|isolation|triceps||Cable overhead triceps extension
cable-crunch|Cable crunch|trunk|core|
cable-woodchop|Cable woodchop|trunk|core/shoulders|perSide functional|Woodchop;Cable twist
pallof-press|Pallof press|trunk|core|perSide functional run|Cable core Pallof press
cable-pull-through|Cable pull-through|hinge|glutes/hamstrings||Pull-through
cable-kickback|Cable kickback|isolation|glutes/hamstrings|perSide|Cable glute kickback
`,
);
