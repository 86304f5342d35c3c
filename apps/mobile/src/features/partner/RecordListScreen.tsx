import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';

interface Props {
  title: string;
  add: { label: string; to: string };
  children: ReactNode;
}

export function RecordListScreen({ title, add, children }: Props) {
  return (
    <Screen
      title={title}
      scroll={false}
      actions={
        <IconButton
          filled
          icon="plus"
          label={add.label}
          onPress={() => router.push(add.to)}
        />
      }
    >
      {children}
    </Screen>
  );
}
