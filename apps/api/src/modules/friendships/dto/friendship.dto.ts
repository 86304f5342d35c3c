import type { BlockInput, HandleInput } from '@yvo/contract';
import { handleField, idField } from '@yvo/rules';
import { DtoOf } from '../../../common/dto';

export class HandleDto extends DtoOf<HandleInput>({ handle: handleField }) {}

export class BlockDto extends DtoOf<BlockInput>({ userId: idField }) {}
