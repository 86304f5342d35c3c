import fc from 'fast-check';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  redeemRefusal,
  redemptionCodeField,
} from '../redemption';

test('any code reads the same in any case, with spaces or dashes', () => {
  const typedCharacter = fc.tuple(
    fc.constantFrom(...CODE_ALPHABET),
    fc.boolean(),
    fc.constantFrom('', ' ', '-', ' – ', '\u00a0', '\n'),
  );
  fc.assert(
    fc.property(
      fc.array(typedCharacter, {
        minLength: CODE_LENGTH,
        maxLength: CODE_LENGTH,
      }),
      (characters) => {
        const typed = characters
          .map(
            ([character, lower, gap]) =>
              (lower ? character.toLowerCase() : character) + gap,
          )
          .join('');
        expect(redemptionCodeField.read(typed)).toEqual({
          value: characters.map(([character]) => character).join(''),
        });
      },
    ),
    { seed: 1 },
  );
});

test('a code typed in full-width characters reads too', () => {
  expect(redemptionCodeField.read('ｋ７Ｍ４ＱＸ')).toEqual({ value: 'K7M4QX' });
});

test.each([...'0O1Il'])(
  'a code with %s says that codes never have one',
  (character) => {
    expect(redemptionCodeField.read(`K7M4Q${character}`)).toEqual({
      error: expect.stringContaining('never use'),
    });
  },
);

test.each([
  '',
  'K7M4Q',
  'K7M4QXX',
  'K7M4Q!',
  'https://example.org',
  234567,
  null,
])('%j is not a code', (input) => {
  expect(redemptionCodeField.read(input)).toEqual({
    error: 'A code has 6 letters and numbers.',
  });
});

test('refusals come in order: paused, sold out, a new price, too few chips', () => {
  const reward = { status: 'live', stock: 1, cost: 30 } as const;
  expect(
    redeemRefusal({ ...reward, status: 'paused', stock: 0 }, 0, 20)?.code,
  ).toBe('paused');
  expect(redeemRefusal({ ...reward, stock: 0 }, 0, 20)?.code).toBe('sold_out');
  expect(redeemRefusal(reward, 0, 20)?.code).toBe('price_changed');
  expect(redeemRefusal(reward, 29)).toMatchObject({
    code: 'insufficient_balance',
    shortfall: 1,
  });
  expect(redeemRefusal(reward, 30)).toBeNull();
});
