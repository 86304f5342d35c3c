import fc from 'fast-check';
import {
  instantField,
  numberField,
  profileFields,
  readFields,
  textField,
} from '..';

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 2 ', 2],
  [',5', 0.5],
  [3, 3],
])('%j hours are %d', (typed, value) => {
  expect(numberField({ min: 0, max: 24 }).read(typed)).toEqual({ value });
});

test.each(['1,000', '1.000', '1 000', '1000'])(
  '%j whole chips are a thousand',
  (typed) => {
    expect(numberField({ min: 0, max: 5000, whole: true }).read(typed)).toEqual(
      { value: 1000 },
    );
  },
);

test.each(['', ' ', '2,5', '0x10', '1e2', null, true, {}, NaN, 5001])(
  '%j is no whole number in range',
  (typed) => {
    expect(
      numberField({ min: 0, max: 5000, whole: true }).read(typed),
    ).toHaveProperty('error');
  },
);

test('lengths count characters as people do', () => {
  const family = '👨‍👩‍👧‍👦';
  expect(textField({ max: 3 }).read(`${family}e\u0301ب`)).toHaveProperty(
    'value',
  );
  expect(textField({ max: 3 }).read(family.repeat(4))).toHaveProperty('error');
  expect(
    textField({ max: 3 }).read(`e${'\u0301'.repeat(1000)}`),
  ).toHaveProperty('error');
});

test.each([
  '2027-03-13T16:00:00Z',
  '2027-03-13T10:00-06:00',
  ' 2027-03-13 16:00:00.000z',
  '2027-03-13T21:30:00+0530',
])('%j is one instant', (typed) => {
  expect(instantField.read(typed)).toEqual({
    value: '2027-03-13T16:00:00.000Z',
  });
});

test.each([
  '2027-03-13T16:00:00',
  '2027-02-30T10:00:00Z',
  '2027-13-01T10:00:00Z',
  '03/13/2027',
  '0000-01-01T00:00:00Z',
  0,
])('%j is no instant', (typed) => {
  expect(instantField.read(typed)).toHaveProperty('error');
});

test('anything at all is read or refused, and a cleaned value reads the same again', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(profileFields), instantField),
      fc.jsonValue(),
      (field, input) => {
        const first = readFields({ field }, { field: input });
        expect(first).toEqual(
          'value' in first
            ? readFields({ field }, first.value)
            : { errors: { field: expect.any(String) } },
        );
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
