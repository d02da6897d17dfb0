import { APP_URL } from './addresses';

/** Has Metro build the preview's bundle, so that no test's timeout includes the build. */
export default async function buildBundle() {
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, APP_URL));
  const body = await response.text();
  if (!response.ok) {
    const { message } = JSON.parse(body);
    throw new Error(`Metro answered ${response.status}: ${message}`);
  }
}
