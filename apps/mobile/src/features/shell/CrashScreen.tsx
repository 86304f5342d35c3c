import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { UiRoot } from '@/components/ui/UiRoot';
import { reportCrash } from '@/device/crashReports';
import { restartApp } from '@/device/restart';

export function CrashScreen({ error }: Pick<ErrorBoundaryProps, 'error'>) {
  useEffect(() => {
    SplashScreen.hide();
    reportCrash(error);
  }, [error]);
  return (
    <UiRoot>
      <Screen headless>
        <EmptyState
          icon="life-buoy"
          title="Something went wrong"
          message="It's not your fault. Your chips and check-ins are safe."
          action={{ label: 'Start again', onPress: restartApp }}
        />
      </Screen>
    </UiRoot>
  );
}
