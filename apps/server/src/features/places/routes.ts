import { contract } from '@turnout/domain/api/contract.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import { toSinglePage } from '../../core/paging.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getGazetteer } from './gazetteer/load.ts';
import { findNearestArea, findProminentPlaces } from './gazetteer/spatial.ts';
import { searchPlaces } from './search.ts';

const MAX_MAP_LABEL_COUNT = 100;

export const placeRoutes: Route[] = [
  defineRoute(contract.searchPlaces, async (ctx, { query }) =>
    toSinglePage(await searchPlaces(ctx, query.q, query.timeZone)),
  ),
  defineRoute(contract.findNearestArea, async (_ctx, { body }) => ({
    area: findNearestArea(await getGazetteer(), body),
  })),
  defineRoute(contract.listMapLabels, async (_ctx, { query }) => {
    const places = findProminentPlaces(await getGazetteer(), query.bbox, MAX_MAP_LABEL_COUNT);
    const items = places.map((place) => ({ ...place, name: splitPlaceLabel(place.label).name }));
    return toSinglePage(items);
  }),
];
