import { Platform } from 'react-native';

import type { Services } from '@/types/services';

import packageJson from '../package.json';
import { registerApp } from '../registerApp';

import { apiUrl } from './apiUrl';
import { fakeBilling } from './fakeBilling';
import { AccountChooserHost } from './services/accountChooser';
import type { DeviceServices } from './services/deviceServices';
import { fakeAppleSignIn, fakeGoogleSignIn } from './services/fakeIdentityProviders';
import { FakeLinearGradient } from './services/fakeLinearGradient';
import { FakeSystemBars } from './services/fakeSystemBars';

/* eslint-disable @typescript-eslint/no-require-imports -- Some native modules throw on import in a browser. */
const deviceServices: DeviceServices =
  Platform.OS === 'web'
    ? require('./services/browserServices').browserServices
    : require('./services/deviceServices').phoneServices;
/* eslint-enable @typescript-eslint/no-require-imports */

const services: Services = {
  ...deviceServices,
  apiUrl,
  appVersion: packageJson.version,
  billing: fakeBilling,
  googleSignIn: fakeGoogleSignIn,
  appleSignIn: fakeAppleSignIn,
  LinearGradient: FakeLinearGradient,
  SystemBars: FakeSystemBars,
};

registerApp(services, AccountChooserHost);
