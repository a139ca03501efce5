import { registerApp } from '@dog-walker/mobile/app/registerApp.tsx';
import { createNativeServices } from '@dog-walker/mobile/native/createNativeServices.ts';
import Constants from 'expo-constants';

// The development server runs on the machine that serves the bundle.
const apiUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
apiUrl.port = process.env.EXPO_PUBLIC_API_PORT ?? '';

registerApp(createNativeServices(apiUrl.origin));
