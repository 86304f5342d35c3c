import { handleField } from '@yvo/rules';
import { useState } from 'react';
import { listMembers } from '@/api/moderation';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { RemoteList } from '@/features/staff/RemoteList';
import { useDebounced } from '@/lib/useDebounced';
import { useRemotePages } from '@/lib/useRemotePages';
import { MemberRow } from './CaseCard';

const NO_MATCH = {
  icon: 'search',
  title: 'No match',
  message: 'Type the whole handle, exactly as they have it.',
} as const;
const NONE_SUSPENDED = {
  icon: 'users',
  title: 'Nobody is suspended',
  message: 'Type a whole handle to find a member.',
} as const;

async function findMembers(typed: string, cursor?: string) {
  if (!typed) return listMembers(undefined, cursor);
  const handle = handleField.read(typed);
  return 'value' in handle
    ? listMembers(handle.value)
    : { items: [], nextCursor: null };
}

export function MembersScreen() {
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim(), 300);
  const pages = useRemotePages(query, (cursor) => findMembers(query, cursor));
  return (
    <Screen title="Members" scroll={false}>
      <RemoteList
        pages={pages}
        header={
          <>
            <SearchField
              label="Find by handle"
              brief="Their @handle"
              value={typed}
              onChangeText={setTyped}
            />
            {!query && pages.items?.length ? (
              <GroupLabel>Suspended</GroupLabel>
            ) : null}
          </>
        }
        empty={query ? NO_MATCH : NONE_SUSPENDED}
      >
        {(member) => <MemberRow member={member} />}
      </RemoteList>
    </Screen>
  );
}
