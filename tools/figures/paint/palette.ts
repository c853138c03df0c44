export type Colour = readonly [red: number, green: number, blue: number];

/** Pictures have no background, so each colour has to read on both a near-black and a near-white tile. */
export const COLOURS = {
  skin: [226, 229, 236],
  hair: [104, 109, 124],
  shoe: [150, 156, 170],
  working: [200, 243, 56],
  helping: [218, 236, 164],
  steel: [168, 174, 188],
  frame: [128, 134, 150],
  iron: [112, 119, 140],
  pad: [94, 100, 118],
  wood: [176, 142, 100],
  band: [255, 143, 99],
  water: [62, 165, 235],
  floor: [132, 136, 150],
  outline: [24, 25, 31],
  stage: [29, 30, 35],
} as const satisfies Record<string, Colour>;
