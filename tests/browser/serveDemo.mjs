import { BUILD, serve } from '../../scripts/toolbox.mjs';

/** Serves the demo from a subfolder, so that every test also proves that it runs from one. */
export default async function serveDemo() {
  const { url, close } = await serve(BUILD);
  process.env.DEMO_URL = `${url}demo/`;
  return close;
}
