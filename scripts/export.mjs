/** Exports what the bundle tests and the browser tests run on. */
import { exportDemo } from './exportDemo.mjs';
import { exportPhones } from './phoneBundles.mjs';

exportPhones();
exportDemo();
