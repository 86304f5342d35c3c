import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props<Item> {
  /** "Milestone" */
  noun: string;
  /** Tells this list's controls from another's, for a screen reader: " of milestone 2". */
  within?: string;
  items: Item[];
  most: number;
  create: () => Item;
  onChange: (items: Item[]) => void;
  /** Draws one item. `heading` holds its number and its buttons, and `name` is such as "milestone 2". */
  children: (row: {
    item: Item;
    name: string;
    heading: ReactNode;
    change: (changes: Partial<Item>) => void;
  }) => ReactNode;
}

/** Rows that staff add, reorder and remove. One always stays. */
export function OrderedList<Item extends { id: string; title: string }>({
  noun,
  within = '',
  items,
  most,
  create,
  onChange,
  children,
}: Props<Item>) {
  const [removing, setRemoving] = useState<Item>();
  const remove = (item?: Item) =>
    onChange(items.filter((other) => other !== item));

  function move(item: Item, to: number) {
    const others = items.filter((other) => other !== item);
    onChange([...others.slice(0, to), item, ...others.slice(to)]);
  }

  return (
    <Stack gap="lg">
      {items.map((item, index) => {
        const name = `${noun.toLowerCase()} ${index + 1}${within}`;
        const heading = (
          <Inline gap="xs" between wrap>
            <Text strong>{`${noun} ${index + 1}`}</Text>
            {items.length > 1 && (
              <Inline gap="xs">
                <IconButton
                  icon="arrow-up"
                  label={`Move ${name} up`}
                  disabled={index === 0}
                  onPress={() => move(item, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${name} down`}
                  disabled={index === items.length - 1}
                  onPress={() => move(item, index + 1)}
                />
                <IconButton
                  icon="trash-2"
                  color="red"
                  label={`Remove ${name}`}
                  onPress={() =>
                    item.title ? setRemoving(item) : remove(item)
                  }
                />
              </Inline>
            )}
          </Inline>
        );
        const change = (changes: Partial<Item>) =>
          onChange(
            items.map((other) =>
              other === item ? { ...item, ...changes } : other,
            ),
          );
        return (
          <Stack key={item.id} role="group" aria-label={name}>
            {children({ item, name, heading, change })}
          </Stack>
        );
      })}
      {items.length < most && (
        <Button
          small
          variant="secondary"
          icon="plus"
          label={`Add a ${noun.toLowerCase()}`}
          onPress={() => onChange([...items, create()])}
        />
      )}
      <ConfirmDialog
        open={removing !== undefined}
        danger
        title={`Remove this ${noun.toLowerCase()}?`}
        message={removing?.title ?? ''}
        confirmLabel="Remove"
        onConfirm={() => remove(removing)}
        onClose={() => setRemoving(undefined)}
      />
    </Stack>
  );
}
