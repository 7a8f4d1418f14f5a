import { Fragment } from 'react';

import { createServices } from './services';
import { createSystemClock } from './services/clock';
import { asyncDeviceStorage } from './services/devices/asyncDeviceStorage';
import { BlePlxPort } from './services/radio/BlePlxPort';

/** The real app. A web or demo build is given src/demo in its place by metro.config.js, never at run time. */
export function setUpApp() {
  const platform = { port: new BlePlxPort(), clock: createSystemClock(), storage: asyncDeviceStorage('devices') };
  return { services: createServices(platform), Wrapper: Fragment };
}
