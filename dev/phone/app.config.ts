import { buildConfig } from '@dog-walker/mobile/app.config.ts';

// Its own identifier lets the development build be installed beside the released app.
export default buildConfig({
  name: 'Dog Walker Dev',
  applicationId: 'uk.dogwalker.app.dev',
  assetDirectory: '../../apps/mobile/assets',
  allowsLocalHttp: true,
});
