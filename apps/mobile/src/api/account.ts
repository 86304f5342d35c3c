import type {
  CodeRequest,
  HandleSuggestion,
  Me,
  Page,
  Place,
  ProfileInput,
  ServerInfo,
  SettingsInput,
  VerifyReply,
  VerifyRequest,
} from '@yvo/contract';
import { api } from './client';

export const getServerInfo = async () =>
  (await api.get<ServerInfo>('/server')).data;

export const sendSignInCode = (body: CodeRequest) =>
  api.post('/auth/code', body);

export const verifySignInCode = async (body: VerifyRequest) =>
  (await api.post<VerifyReply>('/auth/verify', body)).data;

export const sendContactCode = (body: CodeRequest) =>
  api.post('/me/contact/code', body);

export const verifyContactCode = async (body: VerifyRequest) =>
  (await api.post<Me>('/me/contact/verify', body)).data;

export const putProfile = async (body: ProfileInput) =>
  (await api.put<Me>('/me/profile', body)).data;

export const patchSettings = async (body: SettingsInput) =>
  (await api.patch<Me>('/me/settings', body)).data;

export const deleteAccount = () => api.delete('/me');

export const suggestHandle = async (name: string) =>
  (await api.get<HandleSuggestion>('/handles/suggestion', { params: { name } }))
    .data.handle;

export const searchPlaces = async (q: string, limit: number) =>
  (await api.get<Page<Place>>('/places', { params: { q, limit } })).data.items;
