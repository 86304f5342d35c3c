import { StyleSheet } from 'react-native';
import { inks, typeScale } from '@/constants/tokens';

// Made once, so that no text builds a style as it renders.
export const variantStyles = StyleSheet.create(typeScale);

export const inkStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(inks).map(([ink, color]) => [ink, { color }]),
  ),
);
