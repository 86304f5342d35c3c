import { useEffect } from 'react';
import { create } from 'zustand';
import { push } from '@/device/push';
import type { PushPermission } from '@/device/pushGateway';
import { useForeground } from '@/stores/connection';

const usePermission = create<{ permission?: PushPermission }>(() => ({}));

const remember = (permission: PushPermission) =>
  usePermission.setState({ permission });

export const askPushPermission = () => push.askPermission().then(remember);

/** Read again on each return to the app, since it may have been changed in the phone's settings. */
export function usePushPermission(): PushPermission | undefined {
  const foreground = useForeground();
  useEffect(() => {
    if (foreground) void push.permission().then(remember);
  }, [foreground]);
  return usePermission((state) => state.permission);
}
