import type { TestApi } from '../../api/src/testing/test-api';

/** Made-up text at or near each field's limit. */
export const LONG = {
  title:
    'Intergenerational neighbourhood riverbank clean-up and wildflower seed planting',
  reward:
    'Extra-large hot chocolate with marshmallows and a cinnamon bun of your choosing',
  partner: 'Northwestern Metropolitan Youth and Community Development Trust',
  name: 'Maximiliana Wolfeschlegel-Featherstone',
  handle: 'maximiliana_wolfe_09',
  contact: 'maximiliana.wolfeschlegel-featherstone@students.example.org',
  address:
    'Rear entrance, Northwestern Metropolitan Community Centre, 12345 Sample Boulevard',
  reason:
    'The listing does not say which adults supervise, or where everyone meets beforehand.',
};

export const longPartner = (api: TestApi) =>
  api.make.partner({ name: LONG.partner });

/** Handles are unique, so each member after the first needs a `number`. */
export const longMember = (api: TestApi, number = 0, chips = 0) =>
  api.make.member({
    displayName: LONG.name,
    handle: LONG.handle.replace(/\d$/, String(number)),
    chips,
  });

export const longOpportunity = async (
  api: TestApi,
  values: Parameters<TestApi['make']['opportunity']>[0] = {},
) =>
  api.make.opportunity({
    title: LONG.title,
    address: LONG.address,
    tags: ['leadership', 'community', 'outdoors'],
    chipValue: 100,
    partnerId: values.partnerId ?? (await longPartner(api)).id,
    ...values,
  });
