/** A PATCH's fields as a plain object, without the ones that it left out. */
export const given = <Input extends object>(input: Input) =>
  Object.fromEntries(
    Object.entries(input).filter(([, value]) => value !== undefined),
  ) as Partial<Input>;
