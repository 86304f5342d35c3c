import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import { stores } from '@/stores/instance';

const HOME = { lat: 41.88, lng: -87.63 };

const held = (rows) => ({ rows, revs: [], version: '', nextCursor: null });

/** Its id is its title. A later `place` starts later. */
export function sampleCard(title, place = 0, values = {}) {
  const start = Date.now() + DAY_MS + place * HOUR_MS;
  return {
    id: title,
    title,
    description: 'Gloves and bags are provided.',
    tags: ['outdoors'],
    ...HOME,
    address: '1 Sample Street',
    timeZone: 'America/Chicago',
    startAt: new Date(start).toISOString(),
    endAt: new Date(start + 2 * HOUR_MS).toISOString(),
    checkInRadiusM: 150,
    chipValue: 10,
    capacity: null,
    serviceHours: 2,
    status: 'published',
    partnerId: 'partner',
    partner: {
      id: 'partner',
      name: 'Greenway Friends',
      verified: true,
      logoUrl: null,
    },
    interestCount: 0,
    friendsInterested: [],
    mySwipe: null,
    checkedIn: false,
    ...values,
  };
}

export const mirrorCards = (cards) =>
  stores.mirror.put({ opportunities: held(cards) });

/** A signed-in member on an empty phone, with no server behind it. */
export async function openMemberWith(cards) {
  await stores.closeAccount();
  await AsyncStorage.clear();
  await stores.openAccount('member');
  stores.mirror.put({
    me: held([
      {
        id: 'member',
        homeLat: HOME.lat,
        homeLng: HOME.lng,
        radiusKm: 15,
        interestTags: [],
      },
    ]),
  });
  mirrorCards(cards);
}

/** The outbox, such as `['interest A', 'unswipe A']`. */
export const queuedSwipes = () =>
  stores.outbox.store
    .getState()
    .items.map(
      (item) => `${item.direction ?? item.kind} ${item.opportunityId}`,
    );
