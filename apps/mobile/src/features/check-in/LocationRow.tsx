import { Row } from '@/components/ui/Row';
import { openLocationSettings, useLocationAccess } from '@/device/location';
import { isAccessProblem, LOCATION_PROBLEMS } from './locationProblems';
import { useLocationConsent } from './useLocationConsent';

const BROWSER_STEPS =
  'Blocked. Tap the icon beside the web address, then allow Location.';

/** The permission's state for Settings, which leads to where it is changed. */
export function LocationRow() {
  const access = useLocationAccess();
  const { obtainAccess, sheet } = useLocationConsent();
  if (access === 'unknown')
    return <Row icon="map-pin" accent="grey" title="Location" />;

  const canAsk = access === 'unasked' || access === 'denied';
  const openSettings =
    openLocationSettings && (() => openLocationSettings?.(access));
  const trouble =
    isAccessProblem(access) &&
    (openSettings ? LOCATION_PROBLEMS[access].title : BROWSER_STEPS);
  return (
    <>
      <Row
        icon="map-pin"
        accent={trouble ? 'red' : canAsk ? 'grey' : 'green'}
        title="Location"
        subtitle={
          trouble ||
          (canAsk ? 'Not asked yet' : 'Allowed while you use the app')
        }
        onPress={canAsk ? obtainAccess : (openSettings ?? undefined)}
      />
      {sheet}
    </>
  );
}
