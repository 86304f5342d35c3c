import { ApiError } from '../common/api-error';
import { StartupError } from '../common/startup-error';
import { StaffAccountsService } from '../modules/moderation/staff-accounts.service';
import { withProductionApp } from './production-app';

export async function run(args: string[]): Promise<void> {
  // A phone number typed with spaces arrives in pieces.
  const contact = args.join(' ');
  if (!contact)
    throw new StartupError(
      'Give an email or a phone number: yvo grant-moderator CONTACT',
    );
  await withProductionApp(async (app) => {
    await app
      .get(StaffAccountsService)
      .grantModerator(contact)
      .catch((error: unknown) => {
        throw error instanceof ApiError
          ? new StartupError(error.message)
          : error;
      });
    console.log(`${contact} is a moderator, and can sign in to the app now.`);
  });
}
