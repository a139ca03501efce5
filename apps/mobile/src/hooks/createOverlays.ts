import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  /** A failure of `run` is shown as a further toast. */
  action?: { label: string; run: () => unknown };
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True unless stated: most confirmations precede a loss of data. */
  isDestructive?: boolean;
}

interface OverlayState {
  toast: (Toast & { key: number }) | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  openSheetCount: number;
}

/** The toast that `ToastOutlet` displays and the confirmation that `OverlayHost` displays. */
export interface Overlays {
  state: StoreApi<OverlayState>;
  showToast: (toast: Toast) => void;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

export function createOverlays(): Overlays {
  const state = createStore<OverlayState>(() => ({ toast: null, confirmation: null, openSheetCount: 0 }));
  let toastCount = 0;
  return {
    state,
    showToast: (toast) => state.setState({ toast: { ...toast, key: ++toastCount } }),
    requestConfirmation: async (confirmation) => {
      if (state.getState().confirmation) return false;
      const isConfirmed = await new Promise<boolean>((resolve) =>
        state.setState({ confirmation: { ...confirmation, resolve } }),
      );
      state.setState({ confirmation: null });
      return isConfirmed;
    },
  };
}
