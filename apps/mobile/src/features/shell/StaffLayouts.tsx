import type { Role } from '@yvo/contract';
import { useMe } from '@/stores/mirror';
import { DeadEnd } from './DeadEnd';
import { ScreenStack } from './ScreenStack';

function StaffOnly({ only, who }: { only: Role; who: string }) {
  if (useMe()?.role === only) return <ScreenStack />;
  return (
    <DeadEnd
      icon="lock"
      title={`This is for ${who}`}
      message="Your account can't open this page."
    />
  );
}

export const PartnerLayout = () => (
  <StaffOnly only="partner" who="partner staff" />
);

export const ModeratorLayout = () => (
  <StaffOnly only="moderator" who="moderators" />
);
