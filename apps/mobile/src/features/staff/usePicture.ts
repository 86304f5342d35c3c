import { previewImage } from '@/api/partner';
import { useRemote } from '@/lib/useRemote';
import { useMe } from '@/stores/mirror';

/** An upload as staff can show it, approved or not. */
export function usePicture(url: string | null) {
  const reader = useMe()?.role === 'moderator' ? 'moderation' : 'partner';
  return useRemote(url, () => previewImage(url ?? '', reader));
}
