import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { api } from '@/api/client';
import { stores } from '@/stores/instance';
import { NOTHING_HELD } from '@/sync/core/merge';

export const PATIENT = { timeout: 20_000 };

export const sampleReward = (values = {}) => ({
  id: 'cocoa',
  title: 'Hot chocolate',
  description: 'One regular cup.',
  imageUrl: null,
  cost: 30,
  stock: 5,
  status: 'live',
  partnerId: 'bakery',
  partner: {
    id: 'bakery',
    name: 'Corner Bakery',
    verified: true,
    logoUrl: null,
  },
  ...values,
});

export const sampleRedemption = (values = {}) => ({
  id: 'sale',
  rewardId: 'cocoa',
  rewardTitle: 'Hot chocolate',
  rewardDescription: 'One regular cup.',
  partnerName: 'Corner Bakery',
  cost: 30,
  code: 'K7M4QX',
  status: 'issued',
  createdAt: '2020-03-13T12:00:00.000Z',
  fulfilledAt: null,
  cancelledAt: null,
  cancelReason: null,
  ...values,
});

export const mirror = (lists) =>
  stores.mirror.put(
    Object.fromEntries(
      Object.entries(lists).map(([name, rows]) => [
        name,
        { ...NOTHING_HELD, rows },
      ]),
    ),
  );

export async function openAccountWith({
  id = 'member',
  balance = 50,
  goalRewardId = null,
  ...lists
} = {}) {
  await stores.closeAccount();
  await AsyncStorage.clear();
  await stores.openAccount(id);
  stores.connection.setState({ online: true, foreground: true });
  mirror({
    me: [{ id, balance, goalRewardId }],
    rewards: [sampleReward()],
    redemptions: [],
    ledger: [],
    ...lists,
  });
}

export const refusal = (status, code, message = code) => ({
  status,
  data: { code, message, requestId: '' },
});

/** Stands in for the network. `answer` gives a reply, or nothing for one that is lost. Returns the requests so far. */
export function answerRequests(answer) {
  const requests = [];
  api.defaults.adapter = async (config) => {
    const request = {
      path: config.url,
      body: config.data && JSON.parse(config.data),
    };
    requests.push(request);
    const reply = await answer(request);
    const response = reply && { status: 200, headers: {}, config, ...reply };
    if (!response || response.status >= 400)
      throw new AxiosError('Failed', undefined, config, undefined, response);
    return response;
  };
  return requests;
}
