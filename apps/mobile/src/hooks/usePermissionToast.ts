import { useOverlays, useServices } from './AppContext.ts';

/** Returns a function that explains a denied permission and links to the system settings. */
export function usePermissionToast(): (message: string) => void {
  const { linking } = useServices();
  const { showToast } = useOverlays();
  return (message) => showToast({ message, action: { label: 'Open settings', run: () => linking.openSettings() } });
}
