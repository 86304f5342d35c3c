import {
  TAGS,
  TASK_KINDS,
  type MilestoneInput,
  type OpportunityInput,
  type PartnerContent,
  type PathwayInput,
  type Reasoned,
  type Retryable,
  type RewardInput,
  type TaskInput,
  type VettedContent,
  type VettedKind,
} from '@yvo/contract';
import {
  choiceField,
  describeErrors,
  idField,
  instantField,
  latitudeField,
  listField,
  longitudeField,
  nullable,
  numberField,
  objectField,
  optional,
  textField,
  type Field,
  type FieldErrors,
  type Fields,
  type Reading,
} from './fields';
import { tagField } from './profile';
import { DAY_MS } from './time';

export const DEFAULT_CHECK_IN_RADIUS_M = 150;
export const MAX_STOCK = 100_000;
export const MAX_MILESTONES = 20;
export const MAX_TASKS = 10;
export const MAX_BONUS = 100;
export const MAX_BONUS_WITHOUT_CHECK_IN = 10;
const LONGEST_OPPORTUNITY_DAYS = 14;

export const titleOf = (content: VettedContent[VettedKind]) =>
  'title' in content ? content.title : content.name;

function refined<Value>(
  field: Field<Value>,
  refine: (value: Value) => Reading<Value>,
): Field<Value> {
  return {
    ...field,
    read(input) {
      const reading = field.read(input);
      return 'error' in reading ? reading : refine(reading.value);
    },
  };
}

/** The rules of a PATCH, which takes any of the fields. */
export const anyOf = <Shape>(fields: Fields<Shape>) =>
  Object.fromEntries(
    Object.entries<Field<unknown>>(fields).map(([key, field]) => [
      key,
      optional(field),
    ]),
  ) as Fields<Partial<Shape>>;

/** The rules of a create or a restock, which also takes a device-made id. */
export const retryable = <Shape>(fields: Fields<Shape>) =>
  ({ ...fields, id: optional(idField) }) as Fields<Shape & Retryable>;

const titleField = textField({ max: 80 });
const descriptionField = textField({ min: 0, max: 2000 });
/** The server also checks that it is an upload of this partner's. */
const imageUrlField = nullable(textField({ max: 200 }));

export const opportunityFields: Fields<OpportunityInput> = {
  title: titleField,
  description: descriptionField,
  tags: listField(tagField, { max: TAGS.length }),
  address: textField({ max: 200 }),
  lat: latitudeField,
  lng: longitudeField,
  startAt: instantField,
  endAt: instantField,
  chipValue: numberField({ min: 1, max: 100, whole: true }),
  serviceHours: refined(numberField({ min: 0, max: 200 }), (hours) => ({
    value: Math.round(hours * 100) / 100,
  })),
  capacity: optional(
    nullable(numberField({ min: 1, max: 100_000, whole: true })),
  ),
  checkInRadiusM: optional(numberField({ min: 10, max: 2000, whole: true })),
};

/** What is wrong with an opportunity's times, which no single field can tell. */
export function scheduleErrors(
  { startAt, endAt }: Pick<OpportunityInput, 'startAt' | 'endAt'>,
  nowMs: number,
): FieldErrors {
  const errors: FieldErrors = {};
  const lengthMs = Date.parse(endAt) - Date.parse(startAt);
  if (Date.parse(startAt) <= nowMs)
    errors.startAt = 'Choose a start that is still to come.';
  if (lengthMs <= 0) errors.endAt = 'Choose an end after the start.';
  if (lengthMs > LONGEST_OPPORTUNITY_DAYS * DAY_MS)
    errors.endAt = `It can last ${LONGEST_OPPORTUNITY_DAYS} days at most.`;
  return errors;
}

export const rewardContentFields: Fields<Omit<RewardInput, 'stock'>> = {
  title: titleField,
  description: descriptionField,
  imageUrl: optional(imageUrlField),
  cost: numberField({ min: 1, max: 100_000, whole: true }),
};

export const rewardFields: Fields<RewardInput> = {
  ...rewardContentFields,
  stock: numberField({ min: 0, max: MAX_STOCK, whole: true }),
};

/** A number to add, or with a minus sign to take away: a new total would overwrite a sale made meanwhile. */
export const restockFields: Fields<{ quantity: number }> = {
  quantity: refined(
    numberField({ min: -MAX_STOCK, max: MAX_STOCK, whole: true }),
    (value) => (value === 0 ? { error: 'Say how many to add.' } : { value }),
  ),
};

export const taskFields: Fields<TaskInput> = {
  id: optional(idField),
  title: titleField,
  kind: choiceField(TASK_KINDS),
  opportunityTag: optional(nullable(tagField)),
};

export const milestoneFields: Fields<MilestoneInput> = {
  id: optional(idField),
  title: titleField,
  chipBonus: numberField({ min: 0, max: MAX_BONUS, whole: true }),
  tasks: listField(objectField(taskFields), { min: 1, max: MAX_TASKS }),
};

/** Members tick manual tasks themselves, so only a check-in can earn a large bonus. */
export const bonusErrors = (milestone: {
  chipBonus: number;
  tasks: Pick<TaskInput, 'kind'>[];
}): FieldErrors =>
  milestone.chipBonus > MAX_BONUS_WITHOUT_CHECK_IN &&
  milestone.tasks.every(({ kind }) => kind === 'manual')
    ? {
        chipBonus: `Use ${MAX_BONUS_WITHOUT_CHECK_IN} or fewer, or add a check-in task.`,
      }
    : {};

const milestoneField = refined(objectField(milestoneFields), (value) => {
  const error = describeErrors(bonusErrors(value));
  return error ? { error } : { value };
});

export const pathwayFields: Fields<PathwayInput> = {
  title: titleField,
  description: descriptionField,
  milestones: listField(milestoneField, { min: 1, max: MAX_MILESTONES }),
};

export const organisationFields: Fields<PartnerContent> = {
  name: titleField,
  logoUrl: imageUrlField,
};

export const reasonFields: Fields<Reasoned> = {
  reason: textField({ max: 500 }),
};

export const reportTextField = textField({ max: 1000 });
