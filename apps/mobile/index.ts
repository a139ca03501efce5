import { registerApp } from './src/app/registerApp.tsx';
import { createNativeServices } from './src/native/createNativeServices.ts';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');

registerApp(createNativeServices(apiUrl));
