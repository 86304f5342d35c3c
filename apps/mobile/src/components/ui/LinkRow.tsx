import { router } from 'expo-router';
import { Row, type RowContentProps } from './Row';

/** A menu row that opens a screen. */
export function LinkRow({ to, ...content }: RowContentProps & { to: string }) {
  return <Row {...content} onPress={() => router.navigate(to)} />;
}
