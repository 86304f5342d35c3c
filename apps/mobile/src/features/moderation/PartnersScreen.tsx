import { organisationFields } from '@yvo/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { createPartner, listPartners } from '@/api/moderation';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { paths } from '@/features/staff/paths';
import { RemoteList } from '@/features/staff/RemoteList';
import { useDebounced } from '@/lib/useDebounced';
import { useForm } from '@/lib/useForm';
import { useRemotePages } from '@/lib/useRemotePages';
import { useRetryId } from '@/lib/useRetryId';

export function PartnersScreen() {
  const [typed, setTyped] = useState('');
  const [creating, setCreating] = useState(false);
  const query = useDebounced(typed.trim(), 300);
  const pages = useRemotePages(query, (cursor) => listPartners(query, cursor));
  const retryId = useRetryId();
  const form = useForm<{ name: string }, { name: string }>(
    { name: organisationFields.name },
    { name: '' },
    async ({ name }) => {
      const partner = await createPartner(retryId.take(), name);
      retryId.renew();
      if (partner.name !== name)
        toast.info(`Your first try went through, as ${partner.name}.`, {
          description: `${name} was not saved. Its staff can change the name.`,
        });
      router.push(paths.partner(partner.id));
    },
  );

  return (
    <Screen
      title="Partners"
      scroll={false}
      actions={
        <IconButton
          filled
          icon="plus"
          label="New partner"
          onPress={() => setCreating(true)}
        />
      }
    >
      <RemoteList
        pages={pages}
        header={
          <SearchField
            label="Find a partner"
            value={typed}
            onChangeText={setTyped}
          />
        }
        empty={{
          icon: 'briefcase',
          title: query ? 'No match' : 'No partners yet',
          message: 'Tap + to add an organisation, then invite its staff.',
        }}
      >
        {({ id, name, verified }) => (
          <LinkRow
            to={paths.partner(id)}
            icon={verified ? 'check-circle' : 'briefcase'}
            accent={verified ? 'gold' : 'grey'}
            title={name}
            subtitle={verified ? 'Verified' : 'Not verified'}
          />
        )}
      </RemoteList>
      <FormSheet
        open={creating}
        title="New partner"
        submitLabel="Create partner"
        form={form}
        onClose={() => setCreating(false)}
      >
        <TextField
          label="Organisation name"
          hint="Members see this on every card."
          {...form.text('name')}
        />
      </FormSheet>
    </Screen>
  );
}
