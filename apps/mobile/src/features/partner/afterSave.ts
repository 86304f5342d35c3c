import { router } from 'expo-router';
import { toast } from '@/components/ui/toast';
import { goBack } from '@/lib/goBack';
import type { Standing } from './standing';

/** Says what happens next, and leaves the form: for a new record's own screen, or back to it. */
export function afterSave(
  { status, change }: Partial<Standing>,
  newScreen?: string,
) {
  const waiting = status === 'pending' || change?.state === 'waiting';
  toast.success(waiting ? 'Sent to a moderator.' : 'Saved.');
  if (newScreen) router.replace(newScreen);
  else goBack();
}
