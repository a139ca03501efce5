import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useOverlays } from '../hooks/AppContext.ts';
import type { Toast } from '../hooks/createOverlays.ts';
import { useAction } from '../hooks/useAction.ts';
import { layout } from '../theme/layout.ts';
import { Button } from './Button.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

function ToastBar({ toast: { message, action }, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const toastAction = useAction(() => action?.run());
  return (
    <Portal>
      <Snackbar
        visible
        duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
        action={action && { label: action.label, onPress: () => toastAction.run() }}
        onDismiss={onDismiss}
        wrapperStyle={styles.toastPosition}
        style={styles.toast}
      >
        {message}
      </Snackbar>
    </Portal>
  );
}

/** Displays the current toast and confirmation above `children`. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { state } = useOverlays();
  const { toast, confirmation, openSheetCount } = useStore(state);
  // The action of a toast may already have shown the next one.
  const dismissToast = (): void => state.setState((current) => (current.toast === toast ? { toast: null } : current));

  return (
    <>
      <View aria-hidden={openSheetCount > 0} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {confirmation && (
        <Sheet
          title={confirmation.title}
          onDismiss={() => confirmation.resolve(false)}
          footer={
            <>
              <Button
                label={confirmation.confirmLabel}
                variant={confirmation.isDestructive === false ? 'primary' : 'destructive'}
                onPress={() => confirmation.resolve(true)}
              />
              <Button
                label={confirmation.cancelLabel ?? 'Cancel'}
                variant="neutral"
                onPress={() => confirmation.resolve(false)}
              />
            </>
          }
        >
          <Text color="textMuted">{confirmation.message}</Text>
        </Sheet>
      )}
      {toast && <ToastBar key={toast.key} toast={toast} onDismiss={dismissToast} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Above the tab bar or a screen's main action.
  toastPosition: { bottom: 68 },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.field },
});
