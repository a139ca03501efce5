import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useOverlays } from '../../hooks/AppContext.ts';
import { ToastBar } from '../ToastBar.tsx';

/** Shows the current toast while its screen is focused. An open `Sheet` shows it instead. */
export function ToastOutlet(): ReactNode {
  const isSheetOpen = useStore(useOverlays().state, (state) => state.openSheetCount > 0);
  return useIsFocused() && !isSheetOpen && <ToastBar />;
}
