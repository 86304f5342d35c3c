import type { Opportunity, RejectCode } from '@yvo/contract';
import { checkInWindow, distanceM, type Position } from '@yvo/rules';
import { formatDistance, formatMoment } from '@/lib/format';

export interface Refusal {
  title: string;
  message: string;
  canRetry?: boolean;
}

/** What happened and what to do, for a member who is standing there now. */
export function explainRefusal(
  code: RejectCode,
  opportunity: Opportunity,
  position: Position | null,
  now: number,
): Refusal {
  switch (code) {
    case 'cancelled':
      return {
        title: 'This one was cancelled',
        message:
          'The organiser called it off. Look in Discover for something else.',
      };
    case 'duplicate':
      return {
        title: "You're already checked in",
        message:
          'One check-in counts for each opportunity. You can see it in My chips.',
      };
    case 'outside_window':
      return explainWindow(opportunity, now);
    case 'too_far':
      return {
        title: "You're too far away",
        message: `${position ? `You're ${formatDistance(distanceM(opportunity, position))} away. ` : ''}Get within ${formatDistance(opportunity.checkInRadiusM)} of the venue and try again.`,
        canRetry: true,
      };
    case 'not_allowed':
      return position?.mocked
        ? {
            title: "A pretend location doesn't count",
            message:
              'Switch off any app that fakes where you are, then try again.',
            canRetry: true,
          }
        : {
            title: "This is your team's event",
            message: "Staff can't check in to their own events.",
          };
    case 'invalid':
      return {
        title: "That didn't go through",
        message: "We couldn't read that check-in. Try again.",
        canRetry: true,
      };
  }
}

function explainWindow(opportunity: Opportunity, now: number): Refusal {
  const { opensAt, closesAt } = checkInWindow(opportunity);
  const at = (time: number) => formatMoment(time, now, opportunity.timeZone);
  if (now > closesAt)
    return {
      title: 'Check-in has closed',
      message: `It closed ${at(closesAt)}.`,
    };
  if (now < opensAt)
    return {
      title: "Check-in isn't open yet",
      message: `It opens ${at(opensAt)}, 30 minutes before the start.`,
    };
  return {
    title: "The time didn't match",
    message:
      "Your phone's clock was off. We've allowed for that now, so try again.",
    canRetry: true,
  };
}
