import { useLocalSearchParams } from 'expo-router';
import { useRemote } from '@/lib/useRemote';

/** The record that the route's `id` names. */
export function useRecord<Data>(read: (id: string) => Promise<Data>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRemote(id, () => read(id));
}
