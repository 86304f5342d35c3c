/** By the table's height in lines of text, so that larger text gets the layout of a smaller phone. The cover takes what is left. */
const FITS = [
  { from: 700, title: 'title', icon: 132, padding: 24, gap: 12, grows: false },
  { from: 450, title: 'heading', icon: 84, padding: 18, gap: 10, grows: false },
  {
    from: 315,
    title: 'subheading',
    icon: 44,
    padding: 14,
    gap: 5,
    grows: false,
  },
] as const;

/** With less room than that, a card is as tall as its words, and the table scrolls. */
export const GROWING = {
  ...FITS[2],
  icon: 32,
  padding: 12,
  gap: 4,
  grows: true,
} as const;

export function fitFor(height: number, fontScale: number, cramped: boolean) {
  const fit = FITS.find(({ from }) => height / fontScale >= from);
  return fit && !cramped ? fit : GROWING;
}

export type CardFit = ReturnType<typeof fitFor>;
