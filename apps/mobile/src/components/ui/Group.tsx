import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { GroupLabel } from './GroupLabel';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label?: string;
  /** A sentence below the card. */
  note?: string;
  children: ReactNode;
}

/** Rows in one card with lines between them: a menu. */
export function Group({ label, note, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack gap="sm">
      {label ? <GroupLabel>{label}</GroupLabel> : null}
      <Card flush style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 2 },
});
