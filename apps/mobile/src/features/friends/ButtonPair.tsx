import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Stack';

/** Two small buttons that share a line, or take one each when the text is large. */
export function ButtonPair({
  left,
  right,
}: Record<'left' | 'right', ButtonProps>) {
  return (
    <Inline wrap>
      <Button small variant="secondary" {...left} style={styles.half} />
      <Button small variant="secondary" {...right} style={styles.half} />
    </Inline>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '47%' } });
