import type { RejectCode, SyncKind } from '@yvo/contract';

const SWIPE = "That swipe wasn't saved";

const WHAT: Record<SyncKind, string> = {
  swipe: SWIPE,
  unswipe: SWIPE,
  checkin: "A check-in didn't count",
  claim: '"I was there" was not sent to staff',
  task: "That task wasn't ticked",
  read: "That wasn't marked as read",
};

const WHY: Record<RejectCode, string> = {
  cancelled: 'It has been cancelled.',
  duplicate: 'It was already recorded.',
  outside_window: 'It was too early or too late.',
  too_far: 'You were too far away.',
  not_allowed: "It isn't allowed for this account or this position.",
  invalid: "The server couldn't accept it. Try again.",
};

/** What the member is told when the server turns down something that they did earlier. */
export const refusalText = (
  kind: SyncKind,
  code: RejectCode | null,
  opportunityTitle?: string,
) => ({
  title: WHAT[kind],
  body: [opportunityTitle, WHY[code ?? 'invalid']].filter(Boolean).join(': '),
});
