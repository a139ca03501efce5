import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useOverlays } from '../hooks/AppContext.ts';
import { useAnnouncement } from '../hooks/useAnnouncement.ts';
import { layout } from '../theme/layout.ts';
import { Button } from './Button.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

/** Displays the current confirmation above `children`, and hides them from screen readers behind any sheet. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { state } = useOverlays();
  const { toast, confirmation, openSheetCount } = useStore(state);
  useAnnouncement(toast?.message);

  // A timer in `ToastBar` would restart on each screen that the toast moves to.
  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT;
    const timer = setTimeout(() => state.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [state, toast]);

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
    </>
  );
}
