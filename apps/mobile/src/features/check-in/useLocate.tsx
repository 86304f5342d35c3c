import { MAX_ACCURACY_CREDIT_M } from '@yvo/rules';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { findFix, givesPosition, type Fix } from '@/device/location';
import {
  isAccessProblem,
  LOCATION_PROBLEMS,
  settingsButton,
  type LocationProblem,
} from './locationProblems';
import { useLocationConsent } from './useLocationConsent';

export const isPrecise = (fix: Fix) =>
  (fix.accuracyM ?? 0) <= MAX_ACCURACY_CREDIT_M;

/** For any screen that wants the position once. Render `sheet`, which asks and explains what went wrong. */
export function useLocate({ precise = false } = {}) {
  const consent = useLocationConsent();
  const [problem, setProblem] = useState<LocationProblem>();

  /** Null when the member says no, or has been told why it failed. */
  async function locate(): Promise<Fix | null> {
    const access = await consent.obtainAccess();
    if (access === 'unasked') return null;
    const outcome =
      access === 'granted' || (givesPosition(access) && !precise)
        ? await findFix((fix) => !precise || isPrecise(fix))
        : access;
    if (typeof outcome !== 'string') return outcome;
    setProblem(outcome);
    return null;
  }

  const close = () => setProblem(undefined);
  const sheet = (
    <>
      {consent.sheet}
      {problem && (
        <Sheet open title={LOCATION_PROBLEMS[problem].title} onClose={close}>
          <Text color="secondary">{LOCATION_PROBLEMS[problem].message}</Text>
          {isAccessProblem(problem) && <Button {...settingsButton(problem)} />}
          <Button label="Close" variant="quiet" onPress={close} />
        </Sheet>
      )}
    </>
  );

  return { locate, sheet };
}
