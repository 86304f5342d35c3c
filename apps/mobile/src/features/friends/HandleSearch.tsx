import type { Person } from '@yvo/contract';
import { handleField } from '@yvo/rules';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Stack } from '@/components/ui/Stack';
import { useCollection } from '@/stores/mirror';
import { HandleResult } from './HandleResult';

interface Props {
  typed: string;
  onType: (text: string) => void;
  onOptions: (person: Person) => void;
}

/** Searches on request and not while typing, because the server matches whole handles and counts each search. */
export function HandleSearch({ typed, onType, onOptions }: Props) {
  const [submitted, setSubmitted] = useState(false);
  const friendships = useCollection('friendships');
  const reading = handleField.read(typed);
  const submit = () => setSubmitted(typed.trim() !== '');

  function outcome() {
    if ('error' in reading)
      return (
        submitted && (
          <Notice
            accent="red"
            message={`That isn't a handle. ${reading.error}`}
          />
        )
      );
    const handle = reading.value;
    // The list below shows them already.
    if (friendships.some(({ user }) => user.handle === handle)) return null;
    return submitted ? (
      <HandleResult handle={handle} onOptions={onOptions} />
    ) : (
      <Button small label={`Search for @${handle}`} onPress={submit} />
    );
  }

  return (
    <Stack>
      <SearchField
        label="Friend's handle"
        placeholder="Type a friend's @handle"
        brief="Their @handle"
        value={typed}
        onChangeText={(text) => {
          setSubmitted(false);
          onType(text);
        }}
        onSubmitEditing={submit}
      />
      {outcome()}
    </Stack>
  );
}
