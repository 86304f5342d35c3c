import { links, type OwnOpportunity } from '@yvo/contract';
import { formatCoordinates, pastedCoordinatesField } from '@yvo/rules';
import { findTimeZone, ownOpportunities } from '@/api/partner';
import { MultiChoiceChips } from '@/components/ui/ChoiceChips';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { TextField } from '@/components/ui/TextField';
import { zoneName } from '@/features/staff/facts';
import { LoadingScreen } from '@/features/staff/RemoteScreen';
import { useRecord } from '@/features/staff/useRecord';
import { useDebounced } from '@/lib/useDebounced';
import { useForm } from '@/lib/useForm';
import { useRemote } from '@/lib/useRemote';
import { now } from '@/stores/clock';
import { afterSave } from '../afterSave';
import { FormScreen } from '../FormScreen';
import { isLive, latestOf } from '../standing';
import { TAG_CHOICES } from '../tagChoices';
import { useCreate } from '../useCreate';
import {
  draftOf,
  EMPTY_DRAFT,
  enteredFields,
  inputOf,
  weeklyCopyOf,
  withStart,
  type Draft,
} from './opportunityDraft';
import { VenueFields } from './VenueFields';

const TYPING_PAUSE_MS = 400;

export const NewOpportunityScreen = () => (
  <OpportunityForm title="New opportunity" draft={EMPTY_DRAFT} />
);

export function EditOpportunityScreen() {
  const remote = useRecord(ownOpportunities.read);
  const title = 'Edit opportunity';
  return remote.data ? (
    <OpportunityForm
      title={title}
      draft={draftOf(latestOf(remote.data))}
      editing={remote.data}
    />
  ) : (
    <LoadingScreen title={title} remote={remote} />
  );
}

export function CopyOpportunityScreen() {
  const remote = useRecord(async (id) =>
    weeklyCopyOf(await ownOpportunities.read(id), now()),
  );
  const title = 'Copy to another date';
  return remote.data ? (
    <OpportunityForm title={title} draft={remote.data} copying />
  ) : (
    <LoadingScreen title={title} remote={remote} />
  );
}

interface Props {
  title: string;
  draft: Draft;
  editing?: OwnOpportunity;
  /** The date is all that changes, so it comes first. */
  copying?: boolean;
}

function useVenue(typedPin: string) {
  const reading = pastedCoordinatesField.read(
    useDebounced(typedPin, TYPING_PAUSE_MS),
  );
  const pin = 'value' in reading ? reading.value : null;
  const understood = pin && formatCoordinates(pin);
  const zone = useRemote(understood, async () => pin && findTimeZone(pin));
  return { understood: understood ?? undefined, timeZone: zone.data };
}

function OpportunityForm({ title, draft, editing, copying }: Props) {
  const create = useCreate(ownOpportunities);
  const form = useForm(enteredFields, draft, async (entered) => {
    const input = inputOf(
      entered,
      await findTimeZone(entered.pin),
      editing && latestOf(editing),
    );
    if (editing)
      return afterSave(await ownOpportunities.edit(editing.id, input));
    const created = await create(input);
    afterSave(created, links.ownOpportunity(created.id));
  });
  const { values, errors } = form;
  const { understood, timeZone } = useVenue(values.pin);
  const live = isLive(editing);

  const when = (
    <>
      <GroupLabel>When</GroupLabel>
      <DateTimeField
        label="Starts"
        hint={`By the venue's clock${timeZone ? `: ${zoneName(timeZone)}` : ''}.`}
        value={values.startAt}
        error={errors.startAt}
        onChange={(startAt) => form.update(withStart(values, startAt))}
      />
      <DateTimeField
        label="Ends"
        value={values.endAt}
        error={errors.endAt}
        onChange={(endAt) => form.set('endAt', endAt)}
      />
    </>
  );

  return (
    <FormScreen
      title={title}
      live={live}
      saveLabel={live ? 'Send for vetting' : editing ? 'Save' : 'Save draft'}
      form={form}
    >
      {copying && when}
      <GroupLabel>What</GroupLabel>
      <TextField label="Title" {...form.text('title')} />
      <TextField
        label="Description"
        multiline
        hint="What members will do, what to bring, and who looks after them."
        {...form.text('description')}
      />
      <FieldFrame
        label="Tags"
        hint="The first one you pick sets the card's cover."
        error={errors.tags}
      >
        <MultiChoiceChips
          label="Tags"
          choices={TAG_CHOICES}
          values={values.tags}
          onChange={(tags) => form.set('tags', tags)}
        />
      </FieldFrame>
      <GroupLabel>Where</GroupLabel>
      <VenueFields
        values={values}
        errors={errors}
        understood={understood}
        onChange={form.update}
      />
      <TextField
        label="Check-in radius in metres"
        inputMode="numeric"
        {...form.text('checkInRadiusM')}
      />
      {!copying && when}
      <GroupLabel>Taking part</GroupLabel>
      <TextField
        label="Chips for checking in"
        inputMode="numeric"
        hint="From 1 to 100."
        {...form.text('chipValue')}
      />
      <TextField
        label="Service hours"
        inputMode="decimal"
        {...form.text('serviceHours')}
      />
      <TextField
        label="Capacity"
        inputMode="numeric"
        hint="Leave it empty for no limit."
        {...form.text('capacity')}
      />
    </FormScreen>
  );
}
