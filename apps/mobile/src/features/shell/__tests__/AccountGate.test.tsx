import { beforeEach, expect, it } from '@jest/globals';
import { router, useLocalSearchParams } from 'expo-router';
import { Text } from '@/components/ui/Text';
import { UiRoot } from '@/components/ui/UiRoot';
import { stores } from '@/stores/instance';
import { AccountGate } from '../AccountGate';
import { Home } from '../Home';
import { ScreenStack } from '../ScreenStack';
import { PartnerLayout } from '../StaffLayouts';
// Last, because it swaps Reanimated for a partial mock in whatever is imported after it.
import { act, renderRouter, screen } from 'expo-router/testing-library';

const routes = {
  _layout: () => (
    <UiRoot>
      <AccountGate>
        <ScreenStack />
      </AccountGate>
    </UiRoot>
  ),
  index: Home,
  discover: () => <Text>The stack</Text>,
  'opportunity/[id]': function Opportunity() {
    return <Text>Opportunity {useLocalSearchParams().id}</Text>;
  },
  '(partner)/_layout': PartnerLayout,
  '(partner)/partner': () => <Text>The console</Text>,
};

const signOut = () =>
  act(async () => {
    stores.session.setState({ status: 'signedOut', userId: null });
    await stores.closeAccount();
  });

const signIn = (values = {}) =>
  act(async () => {
    const me = { id: 'member', role: 'youth', hasProfile: true, ...values };
    await stores.openAccount(me.id);
    stores.mirror.put({
      me: { rows: [me], revs: [], version: '', nextCursor: null },
    });
    stores.session.setState({ status: 'signedIn', userId: me.id });
  });

beforeEach(async () => {
  // With no network, sign-in asks the server nothing.
  stores.connection.setState({ online: false });
  await signOut();
});

it('keeps the link that started the app through sign-in and setup', async () => {
  renderRouter(routes, { initialUrl: '/opportunity/7' });
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  await signIn({ hasProfile: false });
  expect(screen.getByText('What should we call you?')).toBeOnTheScreen();
  await signIn();
  expect(screen.getByText('Opportunity 7')).toBeOnTheScreen();
});

it('keeps a link that arrives while signed out, and forgets it for the next member', async () => {
  renderRouter(routes);
  act(() => router.navigate('/opportunity/8'));
  await signIn();
  expect(screen.getByText('Opportunity 8')).toBeOnTheScreen();

  await signOut();
  await signIn({ id: 'next' });
  expect(screen.getByText('The stack')).toBeOnTheScreen();
});

it('opens staff screens by role', async () => {
  await signIn();
  renderRouter(routes, { initialUrl: '/partner' });
  expect(screen.getByText('This is for partner staff')).toBeOnTheScreen();
  await signIn({ role: 'partner' });
  expect(screen.getByText('The console')).toBeOnTheScreen();
});
