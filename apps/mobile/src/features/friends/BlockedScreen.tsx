import { links, type Person } from '@yvo/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ReportForm } from '@/features/report/ReportForm';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { firstName } from '@/lib/format';
import { useCollection } from '@/stores/mirror';
import { refresh } from '@/sync/pull';
import { ButtonPair } from './ButtonPair';
import { unblockMember } from './friendActions';
import { personContent } from './PersonRow';
import { SocialGate } from './SocialOff';

export function BlockedScreen() {
  const blocked = useCollection('blocked');
  const [chosen, setChosen] = useState<{
    person: Person;
    to: 'unblock' | 'report';
  }>();
  const close = () => setChosen(undefined);
  return (
    <SocialGate title="Blocked">
      <Screen title="Blocked" scroll={false}>
        <List
          data={blocked}
          keyExtractor={({ id }) => id}
          onRefresh={() => refresh('blocked')}
          empty={
            <UntilLoaded name="blocked">
              <EmptyState
                icon="slash"
                accent="grey"
                title="Nobody is blocked"
                message="If someone bothers you, block them from their page or their request."
                action={{
                  label: 'See my friends',
                  variant: 'secondary',
                  onPress: () => router.navigate(links.friends),
                }}
              />
            </UntilLoaded>
          }
          renderItem={({ item: person }) => (
            <View>
              <Row {...personContent(person)} />
              <ButtonPair
                left={{
                  label: 'Report',
                  spokenLabel: `Report ${person.displayName}`,
                  onPress: () => setChosen({ person, to: 'report' }),
                }}
                right={{
                  label: 'Unblock',
                  spokenLabel: `Unblock ${person.displayName}`,
                  onPress: () => setChosen({ person, to: 'unblock' }),
                }}
              />
            </View>
          )}
        />
        {chosen?.to === 'report' && (
          <ReportForm open userId={chosen.person.id} onClose={close} />
        )}
        {chosen?.to === 'unblock' && (
          <ConfirmDialog
            open
            title={`Unblock ${firstName(chosen.person.displayName)}?`}
            message="They'll be able to find you and send a request. You won't be friends unless you accept it."
            confirmLabel="Unblock"
            onConfirm={() => unblockMember(chosen.person)}
            onClose={close}
          />
        )}
      </Screen>
    </SocialGate>
  );
}
