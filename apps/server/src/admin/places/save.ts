import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import type { PlaceKind } from '@turnout/domain/places/place.ts';
import { around } from 'geokdbush';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Gazetteer } from '../../features/places/gazetteer/load.ts';
import { toNameKey, type ImportedPlace } from './labels.ts';

/** A namesake within this distance is the same place. Sources differ most on an area's centre. */
const DUPLICATE_DISTANCE_KM: Record<PlaceKind, number> = {
  town: 3,
  neighbourhood: 3,
  park: 1,
  venue: 1,
};
/** Covers the greatest of those distances. */
const LATITUDE_MARGIN_DEGREES = 0.03;

/** Inserts the places that neither the gazetteer nor the table has. Returns how many it inserted. */
export async function insertNewPlaces(
  db: Database,
  gazetteer: Gazetteer,
  places: ImportedPlace[],
): Promise<number> {
  const knownPlacesByName = Map.groupBy(await findNamesakes(db, places), (place) => place.nameKey);
  const newPlaces: ImportedPlace[] = [];
  for (const place of places) {
    const namesakes = knownPlacesByName.get(place.nameKey) ?? [];
    const maxDistanceM = DUPLICATE_DISTANCE_KM[place.kind] * 1000;
    const isImported = namesakes.some((other) => computeDistanceM(place, other) < maxDistanceM);
    if (isImported || isInGazetteer(gazetteer, place)) continue;
    knownPlacesByName.set(place.nameKey, [...namesakes, place]);
    newPlaces.push(place);
  }

  await sql`
    insert into imported_places (name_key, label, kind, lat, lon, population)
    select "nameKey", label, kind, lat, lon, population
    from json_to_recordset(${JSON.stringify(newPlaces)})
      as place ("nameKey" text, label text, kind place_kind, lat float8, lon float8, population integer)
  `.execute(db);
  return newPlaces.length;
}

/** Run it after the inserts: every search would otherwise scan the GIN index's pending list. */
export async function optimizePlaceIndexes(db: Database): Promise<void> {
  await sql`select gin_clean_pending_list('imported_places_by_words')`.execute(db);
  await sql`analyze imported_places`.execute(db);
}

async function findNamesakes(
  db: Database,
  places: ImportedPlace[],
): Promise<(Coordinates & { nameKey: string })[]> {
  // `offset 0` keeps one index lookup for each place. The table's statistics are out of date
  // during an import, so the planner would scan all of it for each batch.
  const { rows } = await sql<Coordinates & { nameKey: string }>`
    select distinct namesake.name_key, namesake.lat, namesake.lon
    from
      unnest(
        ${places.map(({ nameKey }) => nameKey)}::text[],
        ${places.map(({ lat }) => lat)}::float8[]
      ) as place (name_key, lat),
      lateral (
        select name_key, lat, lon from imported_places
        where name_key = place.name_key
          and lat between place.lat - ${LATITUDE_MARGIN_DEGREES} and place.lat + ${LATITUDE_MARGIN_DEGREES}
        offset 0
      ) as namesake
  `.execute(db);
  return rows;
}

function isInGazetteer({ places, spatialIndex }: Gazetteer, place: ImportedPlace): boolean {
  const { lat, lon, kind, nameKey } = place;
  return around(spatialIndex, lon, lat, Infinity, DUPLICATE_DISTANCE_KM[kind]).some(
    (index) => toNameKey(splitPlaceLabel(places.getPlace(index).label).name) === nameKey,
  );
}
