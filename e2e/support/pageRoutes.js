import { test } from './phonePage';

const LONG_TEXT_BY_KEY = {
  displayName: 'Maximiliana Konstantinopoulos-Featherstonehaugh de la Vega Jr',
  companyName: 'Clearwater Well, Pump and Water Treatment of Black Hawk County',
  label: 'Submersible well pump for the barn and the north pasture tank',
  circuitLabel: 'Submersible well pump for the barn and the north pasture tank',
  address: '14418 Old Limestone Quarry Road Northwest, Building 2, Unit 12',
  locality: 'North Cedar Hollow Township',
};

function lengthenText(key, value) {
  return value && test.info().project.metadata.hasLongText
    ? (LONG_TEXT_BY_KEY[key] ?? value)
    : value;
}

/**
 * Passes the JSON responses that match `urlPattern` through `rewriteBody`. A project with
 * `metadata.hasLongText` also gets long names.
 */
export function rewriteResponses(page, urlPattern, rewriteBody) {
  return page.route(urlPattern, async route => {
    try {
      const response = await route.fetch();
      const isJson =
        response.ok() && response.headers()['content-type']?.includes('json');
      const json = isJson
        ? rewriteBody(JSON.parse(await response.text(), lengthenText))
        : undefined;
      await route.fulfill({ response, json });
    } catch (error) {
      // Background sync can have a request in flight when the test ends.
      if (!/closed|disposed|ended/.test(error.message)) {
        throw error;
      }
    }
  });
}

/** Answers the requests that match `urlPattern` instead of the API, which leaves the seed unchanged. */
export function stubResponses(page, urlPattern, status, json) {
  return page.route(urlPattern, route =>
    route.fulfill({ status, json, headers: { 'inrush-api': '1' } }),
  );
}

export function stallRequests(page, urlPattern) {
  return page.route(urlPattern, () => {});
}

export async function disconnectNetwork(page) {
  await page.route('**/api/**', route => route.abort());
  await page.context().setOffline(true);
}
