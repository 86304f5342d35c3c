import type { OwnReward } from '@yvo/contract';
import { restockFields } from '@yvo/rules';
import { useRef, useState } from 'react';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { formatNumber } from '@/lib/format';
import { useForm } from '@/lib/useForm';
import { useRestock } from './useRestock';

// A phone's number pad has no minus sign.
const DIRECTIONS = [
  { value: 1, label: 'Add' },
  { value: -1, label: 'Take away' },
];

export function RestockRow({
  reward,
  reload,
}: {
  reward: OwnReward;
  reload: () => Promise<void>;
}) {
  const [open, setOpen] = useState(false);
  const [direction, setDirection] = useState(1);
  const restock = useRestock();
  // Reloads after a failure too: if only the reply was lost, the new figure shows that it worked.
  const form = useForm(restockFields, { quantity: '' }, ({ quantity }) =>
    restock.send(reward.id, quantity * direction).finally(reload),
  );
  const inStock = `${formatNumber(reward.stock)} in stock`;

  const suppliedAtOpening = useRef(reward.supplied);
  function openSheet() {
    // The row has shown that the last try went through, so the same number typed again is a new restock.
    if (reward.supplied !== suppliedAtOpening.current) {
      restock.startAfresh();
      form.reset();
    }
    suppliedAtOpening.current = reward.supplied;
    setOpen(true);
  }

  return (
    <>
      <Row
        icon="package"
        accent="green"
        title="Restock"
        subtitle={inStock}
        onPress={openSheet}
      />
      <FormSheet
        open={open}
        title="Restock"
        message={`${inStock}. Anything sold meanwhile still counts.`}
        submitLabel="Update stock"
        form={form}
        onClose={() => setOpen(false)}
      >
        <ChoiceChips
          label="Add or take away"
          choices={DIRECTIONS}
          value={direction}
          onChange={setDirection}
        />
        <TextField
          label="How many"
          inputMode="numeric"
          {...form.text('quantity')}
        />
      </FormSheet>
    </>
  );
}
