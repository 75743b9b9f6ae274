import { serveExportedApp } from '../support/exportedApp';

export default async function serveForTheRun() {
  const { url, stop } = await serveExportedApp();
  process.env.APP_URL = url;
  return stop;
}
