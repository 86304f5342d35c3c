import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { UiRoot } from '@/components/ui/UiRoot';

/** Renders inside what the app puts around every screen, so that sheets and toasts show. */
export const renderUi = (element: ReactElement) =>
  render(element, { wrapper: UiRoot });
