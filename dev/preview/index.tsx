import { registerRootComponent } from 'expo';
import { PreviewPage } from './PreviewPage.tsx';
import { urlParameters } from './previewState.ts';
import { startPhone } from './startPhone.ts';

// The page loads itself again in an iframe, so that the app's window has the size of a phone.
if (urlParameters.has('phone')) startPhone();
else registerRootComponent(PreviewPage);
