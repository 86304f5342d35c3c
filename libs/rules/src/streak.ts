/** Weeks are numbered by `weekIndex`. */
type Weeks = ReadonlySet<number>;

const NOTICE_WEEKS = [4, 8];

function runFrom(weeks: Weeks, first: number, step: 1 | -1): number {
  let length = 0;
  while (weeks.has(first + length * step)) length++;
  return length;
}

/** A streak stays alive through the current week. A venue in a later zone may already be a week ahead. */
export function currentStreak(weeks: Weeks, thisWeek: number): number {
  const latest = [thisWeek + 1, thisWeek, thisWeek - 1].find((week) =>
    weeks.has(week),
  );
  return latest === undefined ? 0 : runFrom(weeks, latest, -1);
}

export function longestStreak(weeks: Weeks): number {
  let longest = 0;
  for (const week of weeks)
    if (!weeks.has(week - 1))
      longest = Math.max(longest, runFrom(weeks, week, 1));
  return longest;
}

/** The length to celebrate when `week` joins `earlier`. Runs only grow, so each run crosses each length once. */
export function streakNotice(earlier: Weeks, week: number): number | null {
  if (earlier.has(week)) return null;
  const before = runFrom(earlier, week - 1, -1);
  const after = runFrom(earlier, week + 1, 1);
  return (
    NOTICE_WEEKS.find(
      (length) =>
        Math.max(before, after) < length && before + 1 + after >= length,
    ) ?? null
  );
}
