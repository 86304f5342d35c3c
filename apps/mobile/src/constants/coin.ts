/** The chip's drawing, in a box of 100 by 100. The app's icons are made from it too. */
export const coin = {
  spark: 'M50 19Q54 46 81 50Q54 54 50 81Q46 54 19 50Q46 46 50 19Z',
  rim: { r: 40, strokeWidth: 3, strokeOpacity: 0.25 },
} as const;
