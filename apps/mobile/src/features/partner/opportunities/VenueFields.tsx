import { formatCoordinates } from '@yvo/rules';
import { useState } from 'react';
import { listVenues } from '@/api/partner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Inline, Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { isPrecise, useLocate } from '@/features/check-in/useLocate';
import { useAction } from '@/lib/useAction';
import { useRemote } from '@/lib/useRemote';
import type { Draft } from './opportunityDraft';

type Place = Pick<Draft, 'address' | 'pin'>;

interface Props {
  values: Place;
  errors: Partial<Place>;
  /** The pin as it was understood. */
  understood?: string;
  onChange: (place: Partial<Place>) => void;
}

export function VenueFields({ values, errors, understood, onChange }: Props) {
  const venues = useRemote('venues', listVenues).data ?? [];
  const [choosing, setChoosing] = useState(false);
  const { locate, sheet } = useLocate({ precise: true });
  const pinHere = useAction(async () => {
    const fix = await locate();
    if (!fix) return;
    if (isPrecise(fix)) onChange({ pin: formatCoordinates(fix) });
    else
      toast.error(
        'Your position is too rough for a pin. Step outside, or paste coordinates.',
      );
  });

  return (
    <>
      <TextField
        label="Address"
        value={values.address}
        error={errors.address}
        onChangeText={(address) => onChange({ address })}
      />
      <Stack gap="sm">
        <TextField
          label="Pin"
          placeholder="Coordinates or a map link"
          autoCapitalize="none"
          autoCorrect={false}
          hint={
            understood
              ? `Members check in around ${understood}.`
              : 'In a map app, press and hold on the door, then copy the coordinates.'
          }
          value={values.pin}
          error={errors.pin}
          onChangeText={(pin) => onChange({ pin })}
        />
        <Inline wrap>
          <Button
            small
            variant="secondary"
            icon="crosshair"
            label="Where I am now"
            busy={pinHere.busy}
            onPress={pinHere.run}
          />
          {venues.length > 0 && (
            <Button
              small
              variant="secondary"
              icon="clock"
              label="Earlier venue"
              onPress={() => setChoosing(true)}
            />
          )}
        </Inline>
      </Stack>
      {sheet}
      <Sheet
        open={choosing}
        title="Earlier venues"
        onClose={() => setChoosing(false)}
      >
        {venues.map((venue) => {
          const pin = formatCoordinates(venue);
          return (
            <Row
              key={`${venue.address} ${venue.lat} ${venue.lng}`}
              icon="map-pin"
              title={venue.address}
              subtitle={pin}
              onPress={() => {
                onChange({ address: venue.address, pin });
                setChoosing(false);
              }}
            />
          );
        })}
      </Sheet>
    </>
  );
}
