import type { FullConfig } from '@playwright/test';

/** Requests the bundle once, so that the first build does not count against a test's timeout. */
export default async function buildBundle(config: FullConfig) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)[1];
  const response = await fetch(new URL(bundlePath, baseURL));
  const body = await response.text();
  if (!response.ok)
    throw new Error(`Bundling failed with status ${response.status}: ${body.slice(0, 2000)}`);
}
