import { getServerInfo } from '@/api/account';
import { useRemote } from '@/lib/useRemote';
import { useOnline } from '@/stores/connection';

/** Undefined until the server answers. Asked again when the connection comes back. */
export function useServerInfo() {
  const online = useOnline();
  return useRemote(online ? 'server' : null, getServerInfo).data;
}
