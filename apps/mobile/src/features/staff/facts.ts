import type {
  MilestoneContent,
  TaskInput,
  VettedContent,
  VettedKind,
} from '@yvo/contract';
import { formatCoordinates } from '@yvo/rules';
import { tagStyles } from '@/constants/tags';
import { formatClock, formatDate, plural } from '@/lib/format';

export interface Fact {
  label: string;
  text: string;
}

export const zoneName = (timeZone: string) => timeZone.replaceAll('_', ' ');

export const howItIsDone = ({ kind, opportunityTag }: TaskInput) =>
  kind === 'manual'
    ? 'Ticked by the member'
    : `Check-in at ${opportunityTag ? tagStyles[opportunityTag].label : 'anything'}`;

const describeTask = (task: TaskInput) =>
  `• ${task.title} (${howItIsDone(task)})`;

const describeMilestone = ({ title, chipBonus, tasks }: MilestoneContent) =>
  [
    `${title}: bonus of ${plural(chipBonus, 'chip')}`,
    ...tasks.map(describeTask),
  ].join('\n');

const WORDING: {
  [Kind in VettedKind]: (
    content: VettedContent[Kind],
  ) => Record<string, string>;
} = {
  opportunity({ timeZone, ...content }) {
    const at = (instant: string) =>
      `${formatDate(instant, timeZone)}, ${formatClock(instant, timeZone)}`;
    return {
      Title: content.title,
      Description: content.description,
      Tags: content.tags.map((tag) => tagStyles[tag].label).join(', '),
      Starts: `${at(content.startAt)} (${zoneName(timeZone)})`,
      Ends: at(content.endAt),
      Address: content.address,
      Pin: formatCoordinates(content),
      'Check-in radius': `${content.checkInRadiusM} m`,
      Chips: String(content.chipValue),
      'Service hours': String(content.serviceHours),
      Capacity:
        content.capacity === null
          ? 'No limit'
          : plural(content.capacity, 'place'),
    };
  },
  reward: ({ title, description, cost }) => ({
    Title: title,
    Description: description,
    Cost: plural(cost, 'chip'),
  }),
  pathway: ({ title, description, milestones }) => ({
    Title: title,
    Description: description,
    ...Object.fromEntries(
      milestones.map((milestone, index) => [
        `Milestone ${index + 1}`,
        describeMilestone(milestone),
      ]),
    ),
  }),
  partner: ({ name }) => ({ Name: name }),
};

/** Every word and number of a record, in full: a card cuts long text short. */
export const factsOf = <Kind extends VettedKind>(
  kind: Kind,
  content: VettedContent[Kind],
): Fact[] =>
  Object.entries(WORDING[kind](content)).map(([label, text]) => ({
    label,
    text,
  }));

export function pictureOf(content: VettedContent[VettedKind]): string | null {
  if ('imageUrl' in content) return content.imageUrl;
  return 'logoUrl' in content ? content.logoUrl : null;
}

export interface Difference {
  label: string;
  before: string;
  after: string;
}

export function differences<Kind extends VettedKind>(
  kind: Kind,
  approved: VettedContent[Kind],
  content: VettedContent[Kind],
): Difference[] {
  const before = WORDING[kind](approved);
  const after = WORDING[kind](content);
  const found = Object.keys({ ...before, ...after })
    .map((label) => ({
      label,
      before: before[label] || 'Nothing',
      after: after[label] || 'Nothing',
    }))
    .filter(({ label }) => before[label] !== after[label]);
  const [oldPicture, newPicture] = [approved, content].map(pictureOf);
  if (oldPicture !== newPicture)
    found.push({
      label: 'Picture',
      before: oldPicture ? 'The earlier picture' : 'Nothing',
      after: newPicture ? 'A new picture' : 'Nothing',
    });
  return found;
}
