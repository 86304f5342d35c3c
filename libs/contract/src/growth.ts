import type { CheckInMethod } from './check-in';
import type { IsoTime } from './common';

export interface ImpactFigures {
  hours: number;
  attended: number;
  serviceHours: number;
  partnersHelped: number;
}

export interface Impact {
  last30Days: ImpactFigures;
  allTime: ImpactFigures;
  /** Everyone's, for all time, as counted every few minutes. */
  community: ImpactFigures;
}

export interface Progress {
  streakWeeks: number;
  longestStreakWeeks: number;
  /** Oldest first. `weekStart` is the Monday, as `YYYY-MM-DD`. */
  weeks: { weekStart: string; chips: number; checkIns: number }[];
  milestones: {
    id: string;
    pathwayId: string;
    title: string;
    pathwayTitle: string;
    /** The bonus that was paid. */
    chips: number;
    completedAt: IsoTime;
  }[];
}

export interface ServiceRecordRow {
  id: string;
  title: string;
  partnerName: string;
  startAt: IsoTime;
  timeZone: string;
  hours: number;
  serviceHours: number;
  method: CheckInMethod;
}

/** `GET /service-record/page`: a whole document, with members' text escaped. */
export interface PrintablePage {
  html: string;
}
