import { App } from '@boxturtle/mobile/app/App';
import { createPhonePlatformServices } from '@boxturtle/mobile/services/phonePlatformServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AutomationBridge } from './automation/AutomationBridge';
import { createBrowserPlatformServices } from './browser/browserPlatformServices';
import { createFakeBilling } from './fakes/fakeBilling';
import { DevPanel } from './panel/DevPanel';
import { RevocationReporter } from './panel/RevocationReporter';

const DEV_SERVER_PORT = 3000;
const isBrowser = Platform.OS === 'web';

/** The dev server runs on the computer that serves the bundle. */
function getDevServerUrl(): string {
  const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

/** Automated browsers take screenshots, so they get the panel only with `?devPanel` in the URL. */
const isPanelVisible =
  !isBrowser || !navigator.webdriver || new URLSearchParams(location.search).has('devPanel');

const platformServices = isBrowser
  ? createBrowserPlatformServices()
  : createPhonePlatformServices();
const billing = createFakeBilling(platformServices.settingsStorage);
const apiUrl = globalThis.boxturtleApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? getDevServerUrl();
const services = { ...platformServices, billing, apiUrl };

function DevApp(): ReactElement {
  return (
    <App services={services}>
      <AutomationBridge billing={billing} />
      <RevocationReporter billing={billing} />
      {isPanelVisible && <DevPanel billing={billing} />}
    </App>
  );
}

registerRootComponent(DevApp);
