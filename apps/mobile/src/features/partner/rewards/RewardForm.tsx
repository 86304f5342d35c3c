import { links, type OwnReward, type RewardInput } from '@yvo/contract';
import { rewardFields } from '@yvo/rules';
import { ownRewards } from '@/api/partner';
import { TextField } from '@/components/ui/TextField';
import { LoadingScreen } from '@/features/staff/RemoteScreen';
import { useRecord } from '@/features/staff/useRecord';
import { useForm } from '@/lib/useForm';
import { afterSave } from '../afterSave';
import { FormScreen } from '../FormScreen';
import { PictureField } from '../PictureField';
import { isLive, latestOf } from '../standing';
import { useCreate } from '../useCreate';
import { useRestock } from './useRestock';

const PICTURE = { longestSide: 720, type: 'image/jpeg' } as const;

export const NewRewardScreen = () => <RewardForm title="New reward" />;

export function EditRewardScreen() {
  const remote = useRecord(ownRewards.read);
  const title = 'Edit reward';
  return remote.data ? (
    <RewardForm title={title} editing={remote.data} />
  ) : (
    <LoadingScreen title={title} remote={remote} />
  );
}

/** An edit cannot set the stock, so a change to it between two tries is a restock. */
function useCreateReward() {
  const restock = useRestock();
  return useCreate({
    create: ownRewards.create,
    async edit(id, { stock, ...content }: RewardInput) {
      const edited = await ownRewards.edit(id, content);
      if (stock !== edited.supplied)
        await restock.send(id, stock - edited.supplied);
      return edited;
    },
  });
}

function RewardForm({
  title,
  editing,
}: {
  title: string;
  editing?: OwnReward;
}) {
  const content = editing && latestOf(editing);
  const draft = {
    title: content?.title ?? '',
    description: content?.description ?? '',
    imageUrl: content?.imageUrl ?? null,
    cost: String(content?.cost ?? ''),
    stock: editing ? '0' : '',
  };
  const create = useCreateReward();
  const form = useForm(rewardFields, draft, async ({ stock, ...edited }) => {
    if (editing) return afterSave(await ownRewards.edit(editing.id, edited));
    const created = await create({ ...edited, stock });
    afterSave(created, links.ownReward(created.id));
  });
  return (
    <FormScreen
      title={title}
      live={isLive(editing)}
      saveLabel="Send for vetting"
      form={form}
    >
      <TextField label="Title" {...form.text('title')} />
      <TextField
        label="Description"
        multiline
        hint="What it is, and where and when to collect it."
        {...form.text('description')}
      />
      <TextField
        label="Cost in chips"
        inputMode="numeric"
        {...form.text('cost')}
      />
      {!editing && (
        <TextField label="Stock" inputMode="numeric" {...form.text('stock')} />
      )}
      <PictureField
        label="Picture"
        shape={PICTURE}
        value={form.values.imageUrl}
        error={form.errors.imageUrl}
        onChange={(url) => form.set('imageUrl', url)}
      />
    </FormScreen>
  );
}
