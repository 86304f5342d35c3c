import {
  ACTIVITY_TYPES,
  MUTABLE_NOTIFICATION_TYPES,
  type ProfileInput,
  type SettingsInput,
} from '@yvo/contract';
import {
  flagField,
  idField,
  nullable,
  numberField,
  objectField,
  optional,
  profileFields,
  radiusField,
  type Fields,
} from '@yvo/rules';
import { DtoOf, Rule } from '../../../common/dto';

export class ProfileDto extends DtoOf(profileFields) implements ProfileInput {
  // The service narrows this by the clock's year.
  @Rule(numberField({ min: 1900, max: 9999, whole: true }))
  birthYear!: number;
}

const switchesField = <Name extends string>(names: readonly Name[]) =>
  optional(
    objectField(
      Object.fromEntries(
        names.map((name) => [name, optional(flagField)]),
      ) as Fields<Partial<Record<Name, boolean>>>,
    ),
  );

export class SettingsDto extends DtoOf<SettingsInput>({
  radiusKm: optional(radiusField),
  pushOptIn: switchesField(MUTABLE_NOTIFICATION_TYPES),
  sharing: switchesField(ACTIVITY_TYPES),
  goalRewardId: optional(nullable(idField)),
}) {}

export class SuggestionDto {
  @Rule(profileFields.displayName)
  name!: string;
}
