import type { Tag } from '@yvo/contract';
import type { IconName } from './icons';
import type { Accent } from './tokens';

export interface TagStyle {
  label: string;
  icon: IconName;
  accent: Accent;
}

export const tagStyles: Record<Tag, TagStyle> = {
  mentoring: { label: 'Mentoring', icon: 'message-circle', accent: 'blue' },
  service: { label: 'Service', icon: 'package', accent: 'amber' },
  sports: { label: 'Sports', icon: 'activity', accent: 'red' },
  health: { label: 'Health', icon: 'heart', accent: 'red' },
  outdoors: { label: 'Outdoors', icon: 'sun', accent: 'green' },
  arts: { label: 'Arts', icon: 'music', accent: 'gold' },
  learning: { label: 'Learning', icon: 'book-open', accent: 'blue' },
  careers: { label: 'Careers', icon: 'briefcase', accent: 'gold' },
  tech: { label: 'Tech', icon: 'cpu', accent: 'blue' },
  leadership: { label: 'Leadership', icon: 'flag', accent: 'amber' },
  animals: { label: 'Animals', icon: 'feather', accent: 'green' },
  community: { label: 'Community', icon: 'users', accent: 'amber' },
};

/** An opportunity takes its colour and icon from its first tag. */
export const leadTagStyle = (tags: readonly Tag[]) =>
  tagStyles[tags[0] ?? 'community'];
