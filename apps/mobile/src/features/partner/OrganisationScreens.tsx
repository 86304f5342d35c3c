import type { OwnOrganisation } from '@yvo/contract';
import { organisationFields } from '@yvo/rules';
import { router } from 'expo-router';
import { editOrganisation, readOrganisation } from '@/api/partner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { paths } from '@/features/staff/paths';
import { LoadingScreen, RemoteScreen } from '@/features/staff/RemoteScreen';
import { useForm } from '@/lib/useForm';
import { useRemote } from '@/lib/useRemote';
import { afterSave } from './afterSave';
import { FormScreen } from './FormScreen';
import { OwnRecord } from './OwnRecord';
import { PictureField } from './PictureField';
import { latestOf } from './standing';

const LOGO = { longestSide: 192, type: 'image/png' } as const;
const EDIT_TITLE = 'Name and logo';

export function OrganisationScreen() {
  const remote = useRemote('organisation', readOrganisation);
  return (
    <RemoteScreen
      title="Organisation"
      remote={remote}
      footer={() => (
        <Button
          label="Edit"
          onPress={() => router.push(paths.editOrganisation)}
        />
      )}
    >
      {(organisation) => (
        <OwnRecord
          reload={remote.reload}
          shown={{
            kind: 'partner',
            id: organisation.id,
            content: organisation,
          }}
          standing={{
            status: 'live',
            rejectReason: null,
            change: organisation.change,
          }}
        />
      )}
    </RemoteScreen>
  );
}

export function EditOrganisationScreen() {
  const remote = useRemote('organisation', readOrganisation);
  return remote.data ? (
    <OrganisationForm organisation={remote.data} />
  ) : (
    <LoadingScreen title={EDIT_TITLE} remote={remote} />
  );
}

function OrganisationForm({ organisation }: { organisation: OwnOrganisation }) {
  const { name, logoUrl } = latestOf(organisation);
  const form = useForm(organisationFields, { name, logoUrl }, async (content) =>
    afterSave(await editOrganisation(content)),
  );
  return (
    <FormScreen
      title={EDIT_TITLE}
      live
      saveLabel="Send for vetting"
      form={form}
    >
      <TextField label="Name" {...form.text('name')} />
      <PictureField
        label="Logo"
        shape={LOGO}
        value={form.values.logoUrl}
        error={form.errors.logoUrl}
        onChange={(url) => form.set('logoUrl', url)}
      />
    </FormScreen>
  );
}
