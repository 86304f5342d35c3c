import {
  COLLECTION_NAMES,
  TAGS,
  type DiscoverFilter,
  type HeldCollection,
  type PullRequest,
  type PullView,
} from '@yvo/contract';
import {
  flagField,
  idField,
  instantField,
  latitudeField,
  listField,
  longitudeField,
  numberField,
  objectField,
  optional,
  tagField,
  textField,
  type Field,
  type Fields,
} from '@yvo/rules';
import { Rule } from '../../../common/dto';

const MAX_OPENED_IDS = 50;

const fingerprintField: Field<string> = {
  schema: { type: 'string' },
  read: (input) =>
    typeof input === 'string' ? { value: input } : { error: 'Use text.' },
};

const heldField = optional(
  objectField<HeldCollection>({
    version: optional(fingerprintField),
    revs: optional(listField(fingerprintField, { max: 5000 })),
  }),
);

const positionField = optional(
  objectField({ lat: latitudeField, lng: longitudeField }),
);

const filterField = objectField<DiscoverFilter>({
  tags: optional(listField(tagField, { max: TAGS.length })),
  from: optional(instantField),
  to: optional(instantField),
  withinKm: optional(numberField({ min: 0.1, max: 50 })),
  serviceOnly: optional(flagField),
  near: positionField,
  text: optional(textField({ min: 0, max: 80 })),
});

export class PullDto implements PullRequest {
  @Rule(
    objectField(
      Object.fromEntries(
        COLLECTION_NAMES.map((name) => [name, heldField]),
      ) as Fields<PullRequest['collections']>,
    ),
  )
  collections!: PullRequest['collections'];

  @Rule(
    optional(
      objectField<PullView>({
        filter: optional(filterField),
        openedIds: optional(listField(idField, { max: MAX_OPENED_IDS })),
        here: positionField,
      }),
    ),
  )
  view?: PullView;

  @Rule(optional(flagField))
  probe?: boolean;
}
