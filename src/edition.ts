import { Fragment } from 'react';

import { createServices } from './services';
import { createSystemClock } from './services/clock';
import { asyncStorageShelf } from './services/devices/asyncStorageShelf';
import { BlePlxPort } from './services/radio/BlePlxPort';

/** The real app. A web or demo build is given src/demo in its place by metro.config.js, never at run time. */
export function createEdition() {
  const platform = { port: new BlePlxPort(), clock: createSystemClock(), shelf: asyncStorageShelf('devices') };
  return { services: createServices(platform), Frame: Fragment };
}
