import { TAGS } from '@yvo/contract';
import { tagStyles } from '@/constants/tags';

export const TAG_CHOICES = TAGS.map((value) => ({
  value,
  ...tagStyles[value],
}));
