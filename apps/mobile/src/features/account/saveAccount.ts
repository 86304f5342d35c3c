import type {
  Me,
  ProfileInput,
  SettingsInput,
  VerifyRequest,
} from '@yvo/contract';
import { patchSettings, putProfile, verifyContactCode } from '@/api/account';
import { patchCollection, refresh } from '@/sync/pull';

function showAtOnce(saved: Me) {
  patchCollection('me', (rows) =>
    rows.map((row) => (row.id === saved.id ? saved : row)),
  );
  void refresh();
}

/** Each of these needs a connection, and throws a failure that can be shown. */
export const saveProfile = (profile: ProfileInput) =>
  putProfile(profile).then(showAtOnce);

export const saveSettings = (settings: SettingsInput) =>
  patchSettings(settings).then(showAtOnce);

export const saveContact = (proof: VerifyRequest) =>
  verifyContactCode(proof).then(showAtOnce);
