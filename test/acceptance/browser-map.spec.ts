import { expect, test } from '../support/browser.ts';
import { createPublishedEvent } from '../support/events.ts';
import { createUser } from '../support/users.ts';

function recordRequests(urls) {
  return (page) => page.context().on('request', (request) => urls.push(request.url()));
}

test('the map library is not part of the first load', async ({ server, openApp }) => {
  const urls = [];
  const page = await openApp({ user: await createUser(server), beforeLoad: recordRequests(urls) });

  await expect(page.getByRole('button', { name: 'Host an event' })).toBeVisible();

  expect(urls.filter((url) => /maplibre.*js$|\.pbf$/.test(url))).toEqual([]);
});

test('a pin across the antimeridian opens from the keyboard', async ({ server, openApp }) => {
  const user = await createUser(server, { homeLat: -16.8, homeLon: 179.99 });
  await createPublishedEvent(user, { lat: -16.8, lon: -179.99 });
  const page = await openApp({ user, path: '/explore' });
  const pin = page.getByRole('button', { name: 'Park run', exact: true });
  await expect(pin).toBeInViewport();

  await pin.press('Enter');

  await expect(page.getByRole('heading', { name: 'Park run' })).toBeVisible();
});

test.describe('with MAP_STYLE_URL', () => {
  const styleUrl = 'https://tiles.turnout.example/style.json';
  const data = { type: 'FeatureCollection', features: [] };
  const style = {
    version: 8,
    sources: { streets: { type: 'geojson', data, attribution: 'Street map credit' } },
    layers: [{ id: 'streets', type: 'line', source: 'streets' }],
  };
  test.use({ serverOptions: { extraEnvironment: { MAP_STYLE_URL: styleUrl } } });

  test('the map draws that style and shows its credit', async ({ server, openApp }) => {
    const page = await openApp({
      user: await createUser(server),
      path: '/explore',
      beforeLoad: (newPage) => newPage.route(styleUrl, (route) => route.fulfill({ json: style })),
    });

    await expect(page.getByText('Street map credit', { exact: true })).toBeVisible();
  });
});
