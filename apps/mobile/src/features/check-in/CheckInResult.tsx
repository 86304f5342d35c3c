import { links, type SyncResult } from '@yvo/contract';
import { refusalReason } from '@yvo/rules';
import { use, useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Coin } from '@/components/ui/Coin';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { OverlayAhead } from '@/components/ui/Overlay';
import { haptics } from '@/device/haptics';
import { formatClock, formatDate } from '@/lib/format';
import { useOnline } from '@/stores/connection';
import { ChipCount } from './ChipCount';
import { describeUnpaid } from './checkInStatus';
import { Earnings } from './Earnings';
import type { KnownCheckIn } from './knownCheckIns';
import { ResultFrame } from './ResultFrame';

/** On a weak signal, the member is told that it is saved instead of being left to wait. */
const PATIENCE_MS = 2500;

interface Props {
  checkIn: KnownCheckIn;
  /** The server's answer, if it came since the app started. */
  result: SyncResult | undefined;
  /** Made just now, rather than opened from a list or a notification. */
  live?: boolean;
  onClose: () => void;
}

/** The answer arrives before the mirror shows it. An accepted claim has only reached the staff. */
function withAnswer(
  checkIn: KnownCheckIn,
  result: SyncResult | undefined,
): KnownCheckIn {
  if (!result || !checkIn.unsynced) return checkIn;
  const waitsForStaff =
    checkIn.method === 'staff' && result.status === 'accepted';
  return {
    ...checkIn,
    unsynced: false,
    status: waitsForStaff ? 'pending' : result.status,
    rejectCode: result.rejectCode,
  };
}

export function CheckInResult({
  checkIn: known,
  result,
  live = false,
  onClose,
}: Props) {
  const checkIn = withAnswer(known, result);
  const { status, method, rejectCode, unsynced } = checkIn;
  const online = useOnline();
  const [patient, setPatient] = useState(live);
  const [watched] = useState(live || status === 'pending');
  const celebrate = watched && status === 'accepted';
  const confirming =
    Boolean(unsynced) && method === 'location' && online && patient;

  const ahead = use(OverlayAhead);
  useEffect(() => {
    if (ahead) return;
    const timer = setTimeout(() => setPatient(false), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [ahead]);
  useEffect(() => {
    if (celebrate) haptics.success();
  }, [celebrate]);

  const earning = status === 'accepted' || confirming;
  const award = celebrate ? result?.award : undefined;
  const subject = [checkIn.opportunityTitle, checkIn.partnerName]
    .filter(Boolean)
    .join(', ');
  const words = confirming
    ? 'Checking you in'
    : status === 'accepted'
      ? "You're checked in"
      : rejectCode
        ? "This check-in didn't count"
        : describeUnpaid(checkIn);
  const accent = earning ? 'amber' : rejectCode ? 'red' : 'grey';
  return (
    <ResultFrame
      accent={accent}
      emblem={(size) =>
        earning ? (
          <Coin size={size} />
        ) : (
          <IconTile
            round
            icon={rejectCode ? 'x' : 'clock'}
            accent={accent}
            size={size}
          />
        )
      }
      celebrate={celebrate}
      figure={
        !rejectCode && (
          <ChipCount
            chips={award?.chips ?? checkIn.chipValue}
            color={earning ? 'amber' : 'muted'}
            counting={watched && earning}
          />
        )
      }
      title={words}
      message={subject}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {rejectCode && (
        <Notice accent="red" message={refusalReason(rejectCode, method)} />
      )}
      {status === 'pending' && !confirming && (
        <Notice
          accent="grey"
          icon={unsynced ? 'wifi-off' : 'users'}
          message={
            unsynced
              ? `It's saved on this phone. Connect within 7 days and ${method === 'staff' ? 'staff will be asked' : 'your chips will be added'}.`
              : "We've asked the staff to confirm you were there. You'll get your chips when they do."
          }
        />
      )}
      {award && (
        <Earnings
          award={award}
          banked={!known.unsynced}
          onLeave={live ? onClose : undefined}
        />
      )}
      {!live && !award && (
        <Group>
          <LinkRow
            to={links.opportunity(checkIn.opportunityId)}
            icon="map-pin"
            title="See the opportunity"
            subtitle={`${method === 'staff' ? '"I was there" for' : 'By location on'} ${formatDate(checkIn.capturedAt)}, ${formatClock(checkIn.capturedAt)}`}
          />
        </Group>
      )}
    </ResultFrame>
  );
}
