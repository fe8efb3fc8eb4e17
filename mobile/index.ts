import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { createStoreBilling } from './services/billing/storeBilling';
import { createPhonePlatformServices } from './services/phonePlatformServices';
import type { Services } from './services/services';

const services: Services = {
  ...createPhonePlatformServices(),
  billing: createStoreBilling(),
  apiUrl: process.env.EXPO_PUBLIC_API_URL || null,
};

registerRootComponent(() => createElement(App, { services }));
