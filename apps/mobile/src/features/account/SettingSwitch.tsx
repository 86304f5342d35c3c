import type { SettingsInput } from '@yvo/contract';
import { useState } from 'react';
import type { RowContentProps } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/lib/useAction';
import { saveSettings } from './saveAccount';

interface Props extends RowContentProps {
  value: boolean;
  change: (on: boolean) => SettingsInput;
}

/** Moves at once, and moves back with a toast if the server could not be told. */
export function SettingSwitch({ value, change, ...content }: Props) {
  const [wanted, setWanted] = useState(value);
  const saving = useAction((on: boolean) => {
    setWanted(on);
    return saveSettings(change(on));
  });
  return (
    <SwitchRow
      {...content}
      value={saving.busy ? wanted : value}
      onChange={saving.run}
    />
  );
}
