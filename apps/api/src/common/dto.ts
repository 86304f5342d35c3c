import {
  applyDecorators,
  Param,
  type ArgumentMetadata,
  type PipeTransform,
  type Type,
} from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { idField, isRecord, type Field, type Fields } from '@yvo/rules';
import { getMetadataStorage, ValidateBy, validateSync } from 'class-validator';
import { invalid } from './api-error';

/** Checks and cleans a DTO's property by a rule of `@yvo/rules`, and documents it. */
export const Rule = (field: Field<unknown>): PropertyDecorator =>
  applyDecorators(
    ApiProperty({
      ...field.schema,
      required: !field.optional,
    } as ApiPropertyOptions),
    ValidateBy({
      name: 'rule',
      validator: {
        validate(input, target) {
          const reading = field.read(input);
          if ('error' in reading) return false;
          if (target && reading.value !== undefined)
            Reflect.set(target.object, target.property, reading.value);
          return true;
        },
        defaultMessage(target) {
          const reading = field.read(target?.value);
          return 'error' in reading ? reading.error : '';
        },
      },
    }),
  );

/** A DTO base class from the same fields that the app's form uses. */
export function DtoOf<Shape>(fields: Fields<Shape>): Type<Shape> {
  class FieldsDto {}
  for (const [key, field] of Object.entries<Field<unknown>>(fields))
    Rule(field)(FieldsDto.prototype, key);
  return FieldsDto as Type<Shape>;
}

/** Reads one value outside a DTO, or answers 400 naming it. */
export function readOrRefuse<Value>(
  name: string,
  field: Field<Value>,
  input: unknown,
  message?: string,
): Value {
  const reading = field.read(input);
  if ('error' in reading) throw invalid({ [name]: reading.error }, message);
  return reading.value;
}

const BROKEN_LINK = 'That link is broken. Its id is cut short or mistyped.';

export const IdParam = (name = 'id') =>
  Param(name, {
    transform: (input: unknown) =>
      readOrRefuse(name, idField, input, BROKEN_LINK),
  });

/** Copies only declared keys. Nest's own pipe walks the whole body, and deep nesting overflows its stack. */
export class DtoPipe implements PipeTransform {
  private readonly keysByDto = new Map<Type, string[]>();

  transform(input: unknown, { type, metatype }: ArgumentMetadata): unknown {
    if (!metatype || (type !== 'body' && type !== 'query')) return input;
    const keys = this.keysOf(metatype);
    if (keys.length === 0) return input;

    const dto: object = new metatype();
    const given = isRecord(input) ? input : {};
    for (const key of keys)
      if (given[key] !== undefined) Reflect.set(dto, key, given[key]);
    const errors = validateSync(dto);
    if (errors.length === 0) return dto;
    throw invalid(
      Object.fromEntries(
        errors.map(({ property, constraints }) => [
          property,
          Object.values(constraints ?? {}).join(' '),
        ]),
      ),
    );
  }

  private keysOf(dto: Type): string[] {
    const keys =
      this.keysByDto.get(dto) ??
      getMetadataStorage()
        .getTargetValidationMetadatas(dto, '', false, false)
        .map((rule) => rule.propertyName);
    this.keysByDto.set(dto, keys);
    return keys;
  }
}
