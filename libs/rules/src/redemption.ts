import type {
  CancelRequest,
  CounterRequest,
  RedeemRequest,
  Reward,
} from '@yvo/contract';
import {
  idField,
  numberField,
  optional,
  textField,
  type Field,
  type Fields,
} from './fields';

/** No 0, O, 1, I or L, which look alike. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;

const LONGEST_TYPED_CODE = 64;
const LARGEST_COST = 2 ** 31 - 1;

/** Reads a code in any case or width, with spaces or dashes. */
export const redemptionCodeField: Field<string> = {
  schema: { type: 'string', example: 'K7M4QX' },
  read(input) {
    const typed =
      typeof input === 'string' && input.length <= LONGEST_TYPED_CODE
        ? input
        : '';
    const value = typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[\s\u200b\u2010-\u2015\u2212_.-]/g, '');
    if (value.length !== CODE_LENGTH || /[^A-Z\d]/.test(value))
      return { error: `A code has ${CODE_LENGTH} letters and numbers.` };
    return [...value].every((character) => CODE_ALPHABET.includes(character))
      ? { value }
      : { error: 'Codes never use 0, O, 1, I or L. Check it again.' };
  },
};

export const redeemFields: Fields<RedeemRequest> = {
  id: idField,
  rewardId: idField,
  cost: numberField({ min: 0, max: LARGEST_COST, whole: true }),
};

export const counterFields: Fields<CounterRequest> = {
  code: redemptionCodeField,
};

export const cancelReasonField = optional(textField({ min: 0, max: 200 }));

export const cancelFields: Fields<CancelRequest> = {
  ...counterFields,
  reason: cancelReasonField,
};

export interface RedeemRefusal {
  code: 'paused' | 'sold_out' | 'price_changed' | 'insufficient_balance';
  message: string;
  shortfall?: number;
}

export const chipsText = (count: number, adjective = '') =>
  [count, adjective, count === 1 ? 'chip' : 'chips']
    .filter((word) => word !== '')
    .join(' ');

/** Why a member cannot redeem a reward, or null if they can. The device previews it and the server enforces it. */
export function redeemRefusal(
  { status, stock, cost }: Pick<Reward, 'status' | 'stock' | 'cost'>,
  balance: number,
  shownCost = cost,
): RedeemRefusal | null {
  if (status !== 'live')
    return {
      code: 'paused',
      message: 'This reward is not in the shop right now.',
    };
  if (stock <= 0)
    return { code: 'sold_out', message: 'This reward is sold out.' };
  if (cost !== shownCost)
    return {
      code: 'price_changed',
      message: `The price has changed to ${chipsText(cost)}.`,
    };
  const shortfall = cost - balance;
  return shortfall > 0
    ? {
        code: 'insufficient_balance',
        message: `You need ${chipsText(shortfall, 'more')}.`,
        shortfall,
      }
    : null;
}
