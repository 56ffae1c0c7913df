/** One pull's force curve, in a square of 100. */
export const LOGO = {
  d: 'M17 70H25C35 70 32 30 44 30C51 30 54 37 61 38C71 39 66 70 76 70H83',
  strokeWidth: 8,
};
