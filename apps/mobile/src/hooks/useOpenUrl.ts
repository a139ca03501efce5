import { buildDirectionsUrl } from '@dog-walker/domain/contactUrls.ts';
import { Platform } from 'react-native';
import { useOverlays, useServices } from './AppContext.ts';

export function useOpenUrl(): (url: string) => void {
  const { linking } = useServices();
  const { showToast } = useOverlays();
  return (url) => void linking.openUrl(url).catch(() => showToast({ message: 'No app on this phone can open that.' }));
}

export function useOpenDirections(): (addressText: string) => void {
  const openUrl = useOpenUrl();
  return (addressText) => openUrl(buildDirectionsUrl(addressText, Platform.OS === 'ios' ? 'apple' : 'google'));
}
