import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useOverlays } from '../hooks/AppContext.ts';
import { useAction } from '../hooks/useAction.ts';

/** Shows the current toast. `OverlayHost` clears it after its duration. */
export function ToastBar(): ReactNode {
  const { state } = useOverlays();
  const toast = useStore(state, (current) => current.toast);
  const toastAction = useAction(() => toast?.action?.run());
  if (!toast) return null;

  return (
    <Snackbar
      key={toast.key}
      visible
      duration={Infinity}
      maxFontSizeMultiplier={1.6}
      action={
        toast.action && { label: toast.action.label, maxFontSizeMultiplier: 1.6, onPress: () => toastAction.run() }
      }
      // The action may already have shown the next toast.
      onDismiss={() => state.setState((current) => (current.toast === toast ? { toast: null } : current))}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.field },
});
