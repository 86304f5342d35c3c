import type {
  BlockInput,
  FeedEvent,
  Friendship,
  HandleInput,
  Page,
  PageQuery,
  Person,
} from '@yvo/contract';
import { api } from './client';

export const findMember = async (
  params: HandleInput,
): Promise<Person | undefined> =>
  (await api.get<Page<Person>>('/members', { params })).data.items[0];

export const postFriendship = async (body: HandleInput) =>
  (await api.post<Friendship>('/friendships', body)).data;

export const postAnswer = async (id: string, answer: 'accept' | 'decline') =>
  (await api.post<Friendship>(`/friendships/${id}/${answer}`)).data;

export const deleteFriendship = (id: string) =>
  api.delete(`/friendships/${id}`);

export const postBlock = (body: BlockInput) => api.post('/blocks', body);

export const deleteBlock = (userId: string) => api.delete(`/blocks/${userId}`);

export const listFriendActivity = async (userId: string, params: PageQuery) =>
  (await api.get<Page<FeedEvent>>(`/friends/${userId}/activity`, { params }))
    .data;
