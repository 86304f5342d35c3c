import { LIMITS, type Place } from '@yvo/contract';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { PlaceSearch } from './PlaceSearch';
import type { ProfilePartProps } from './useProfileForm';

const RADIUS_STEP_KM = 5;

export function HomeAreaFields({ form }: ProfilePartProps) {
  const { homeLat, homeName, radiusKm } = form.values;
  const [changing, setChanging] = useState(false);

  function choose({ name, region, country, lat, lng }: Place) {
    form.update({
      homeLat: lat,
      homeLng: lng,
      homeName: `${name}, ${region || country}`,
    });
    setChanging(false);
  }

  if (changing || homeLat === null)
    return <PlaceSearch error={form.errors.homeLat} onChoose={choose} />;
  return (
    <>
      <Group>
        <Row
          icon="map-pin"
          title={homeName ?? 'Your saved area'}
          subtitle="Only you see this"
          actions={
            <Button
              label="Change"
              spokenLabel="Change town"
              variant="secondary"
              small
              onPress={() => setChanging(true)}
            />
          }
        />
      </Group>
      <Stepper
        label="How far you can go"
        value={radiusKm}
        min={LIMITS.minRadiusKm}
        max={LIMITS.maxRadiusKm}
        step={RADIUS_STEP_KM}
        format={(km) => `${km} km`}
        error={form.errors.radiusKm}
        onChange={(km) => form.set('radiusKm', km)}
      />
    </>
  );
}
