import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Runs when the screen is come back to, since the one above it may have changed what it shows. */
export function useOnReturn(task: () => unknown) {
  const navigation = useNavigation();
  const run = useEffectEvent(task);
  useEffect(() => {
    let left = false;
    const listeners = [
      navigation.addListener('blur', () => (left = true)),
      navigation.addListener('focus', () => left && run()),
    ];
    return () => listeners.forEach((stop) => stop());
  }, [navigation]);
}
