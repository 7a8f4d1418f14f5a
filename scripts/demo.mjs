import { exportDemo } from './exportDemo.mjs';
import { installPackages, serve } from './toolbox.mjs';

const USUAL_PORT = 8080;

installPackages();
const folder = exportDemo();
// A steady port keeps the browser's saved motors from one run to the next; any free one will do if it is taken.
const { url } = await serve(folder, Number(process.env.PORT ?? USUAL_PORT)).catch(() => serve(folder));
console.log(`\nThe demo, on simulated motors, is at ${url}\nPress Ctrl+C to stop it.`);
