import { links, type OwnPathway, type Tag, type TaskKind } from '@yvo/contract';
import {
  MAX_BONUS,
  MAX_BONUS_WITHOUT_CHECK_IN,
  MAX_MILESTONES,
  MAX_TASKS,
  pathwayFields,
} from '@yvo/rules';
import { useState } from 'react';
import { ownPathways } from '@/api/partner';
import { Card } from '@/components/ui/Card';
import { ChoiceChips, type Choice } from '@/components/ui/ChoiceChips';
import { Divider } from '@/components/ui/Divider';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { TextField } from '@/components/ui/TextField';
import { LoadingScreen } from '@/features/staff/RemoteScreen';
import { useRecord } from '@/features/staff/useRecord';
import { useForm } from '@/lib/useForm';
import { afterSave } from '../afterSave';
import { FormScreen } from '../FormScreen';
import { isLive, latestOf } from '../standing';
import { TAG_CHOICES } from '../tagChoices';
import { useCreate } from '../useCreate';
import { OrderedList } from './OrderedList';
import {
  milestoneDraftOf,
  milestoneErrors,
  newMilestone,
  newTask,
  taskErrors,
  type MilestoneDraft,
  type TaskDraft,
} from './pathwayDraft';

const KINDS: Choice<TaskKind>[] = [
  { value: 'manual', label: 'Member ticks it' },
  { value: 'checkin', label: 'Done by a check-in' },
];
const CHECK_IN_TAGS: Choice<Tag | null>[] = [
  { value: null, label: 'Anything' },
  ...TAG_CHOICES,
];

export const NewPathwayScreen = () => <PathwayForm title="New pathway" />;

export function EditPathwayScreen() {
  const remote = useRecord(ownPathways.read);
  const title = 'Edit pathway';
  return remote.data ? (
    <PathwayForm title={title} editing={remote.data} />
  ) : (
    <LoadingScreen title={title} remote={remote} />
  );
}

function draftOf(editing?: OwnPathway) {
  if (!editing)
    return { title: '', description: '', milestones: [newMilestone()] };
  const { title, description, milestones } = latestOf(editing);
  return { title, description, milestones: milestones.map(milestoneDraftOf) };
}

function PathwayForm({
  title,
  editing,
}: {
  title: string;
  editing?: OwnPathway;
}) {
  const [draft] = useState(() => draftOf(editing));
  const [checked, setChecked] = useState(false);
  const create = useCreate(ownPathways);
  const form = useForm(pathwayFields, draft, async (input) => {
    if (editing) return afterSave(await ownPathways.edit(editing.id, input));
    const created = await create(input);
    afterSave(created, links.ownPathway(created.id));
  });
  function submit() {
    setChecked(true);
    return form.submit();
  }

  return (
    <FormScreen
      title={title}
      live={isLive(editing)}
      saveLabel="Send for vetting"
      form={{ ...form, submit }}
    >
      <TextField label="Title" {...form.text('title')} />
      <TextField label="Description" multiline {...form.text('description')} />
      <OrderedList
        noun="Milestone"
        items={form.values.milestones}
        most={MAX_MILESTONES}
        create={newMilestone}
        onChange={(milestones) => form.set('milestones', milestones)}
      >
        {({ heading, ...row }) => (
          <Card>
            {heading}
            <MilestoneFields {...row} checked={checked} />
          </Card>
        )}
      </OrderedList>
    </FormScreen>
  );
}

interface RowProps<Item> {
  item: Item;
  change: (changes: Partial<Item>) => void;
  /** Errors show once saving has been tried. */
  checked: boolean;
}

function MilestoneFields({
  item,
  name,
  change,
  checked,
}: RowProps<MilestoneDraft> & { name: string }) {
  const errors = checked ? milestoneErrors(item) : {};
  return (
    <>
      <TextField
        label="Milestone title"
        value={item.title}
        error={errors.title}
        onChangeText={(title) => change({ title })}
      />
      <TextField
        label="Bonus in chips"
        inputMode="numeric"
        hint={`Up to ${MAX_BONUS} with a check-in task, or ${MAX_BONUS_WITHOUT_CHECK_IN} without.`}
        value={item.chipBonus}
        error={errors.chipBonus}
        onChangeText={(chipBonus) => change({ chipBonus })}
      />
      <OrderedList
        noun="Task"
        within={` of ${name}`}
        items={item.tasks}
        most={MAX_TASKS}
        create={newTask}
        onChange={(tasks) => change({ tasks })}
      >
        {(row) => (
          <>
            <Divider />
            {row.heading}
            <TaskFields item={row.item} change={row.change} checked={checked} />
          </>
        )}
      </OrderedList>
    </>
  );
}

function TaskFields({ item, change, checked }: RowProps<TaskDraft>) {
  return (
    <>
      <TextField
        label="What to do"
        value={item.title}
        error={checked ? taskErrors(item).title : null}
        onChangeText={(title) => change({ title })}
      />
      <ChoiceChips
        label="How it gets done"
        choices={KINDS}
        value={item.kind}
        onChange={(kind) => change({ kind })}
      />
      {item.kind === 'checkin' && (
        <FieldFrame label="Check in at">
          <ChoiceChips
            label="Check in at"
            choices={CHECK_IN_TAGS}
            value={item.opportunityTag}
            onChange={(opportunityTag) => change({ opportunityTag })}
          />
        </FieldFrame>
      )}
    </>
  );
}
