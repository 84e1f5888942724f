import { describe, expect, test } from 'vitest';
import { tokenizeText } from '../tokenize.ts';
import { getGazetteer } from './load.ts';
import { searchGazetteer } from './search.ts';
import { findNearestArea, findProminentPlaces } from './spatial.ts';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };
const LEEDS = { lat: 53.8, lon: -1.55 };

const gazetteer = await getGazetteer();

function searchLabels(query, origin = null) {
  return searchGazetteer(gazetteer, tokenizeText(query), origin, 10).map(({ label }) => label);
}

describe('the bundled file', () => {
  const places = findProminentPlaces(gazetteer, WORLD, Infinity);

  test('has at least 190,000 towns and neighbourhoods', () => {
    expect(places.filter(({ kind }) => kind !== 'park').length).toBeGreaterThanOrEqual(190_000);
  });

  test('has at least 300 parks', () => {
    expect(places.filter(({ kind }) => kind === 'park').length).toBeGreaterThanOrEqual(300);
  });

  test('finds a place by its own label from nearby', () => {
    const sample = places.filter((_, index) => index % 1000 === 0);
    expect(
      sample.filter((place) => !searchLabels(place.label, place).includes(place.label)),
    ).toEqual([]);
  });
});

describe('search', () => {
  test.each([
    ['part of a name', 'roundhay', 'Roundhay Park, Leeds, United Kingdom'],
    ['upper case and outer spaces', '  LEEDS ', 'Leeds, United Kingdom'],
    ['a name without its accents', 'sao paulo', 'São Paulo, Brazil'],
    ['a letter that does not decompose', 'lodz', 'Łódź, Poland'],
    [
      'a name without its apostrophe',
      'regents park, london',
      "Regent's Park, London, United Kingdom",
    ],
    ['a local name', 'München', 'Munich, Germany'],
    ['a prefix of a local name', 'münch', 'Munich, Germany'],
    ['a short name in another script', '東京', 'Tokyo, Japan'],
    ['"Saint" for "St"', 'saint albans uk', 'St Albans, United Kingdom'],
    ['word prefixes', 'gold acr', 'Golden Acre Park, Leeds, United Kingdom'],
    ['"name, town"', 'hyde park, sydney', 'Hyde Park, Sydney, Australia'],
    ['"name town"', 'hyde park perth', 'Hyde Park, Perth, Australia'],
    ['"town name"', 'leeds woodhouse moor', 'Woodhouse Moor, Leeds, United Kingdom'],
    ['a suburb with its city', 'chapel allerton, leeds', 'Chapel Allerton, United Kingdom'],
    ['a state abbreviation', 'paris, tx', 'Paris, Texas, United States'],
  ])('matches %s', (_, query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  test('prefers the largest namesake without an origin', () => {
    expect(searchLabels('london')[0]).toBe('London, United Kingdom');
  });

  test('prefers a nearby namesake', () => {
    expect(searchLabels('london', { lat: 43, lon: -81.2 })[0]).toBe('London, Ontario, Canada');
  });

  test('suggests the local city for one letter', () => {
    expect(searchLabels('l', LEEDS)[0]).toBe('Leeds, United Kingdom');
  });

  test('lists a place once when several of its names match', () => {
    expect(searchLabels('muni').filter((label) => label === 'Munich, Germany')).toHaveLength(1);
  });

  test('does not match on the region alone', () => {
    expect(searchLabels('leeds', LEEDS)).not.toContain('Roundhay Park, Leeds, United Kingdom');
  });

  test.each(['', ' , ', 'qqqqzzzz', 'roundhay, tokyo'])('finds nothing for "%s"', (query) => {
    expect(searchLabels(query)).toEqual([]);
  });
});

describe('the nearest area', () => {
  test('is a neighbourhood, even inside a park', () => {
    const area = findNearestArea(gazetteer, { lat: 53.838, lon: -1.497 });
    expect(area.label).toBe('Roundhay, Leeds, United Kingdom');
  });

  test('is null in the open ocean', () => {
    expect(findNearestArea(gazetteer, { lat: 40, lon: -45 })).toBeNull();
  });
});

describe('prominent places', () => {
  test('start with the largest', () => {
    const bounds = { west: -1.7, south: 53.7, east: -1.4, north: 53.9 };
    expect(findProminentPlaces(gazetteer, bounds, 1)).toMatchObject([
      { label: 'Leeds, United Kingdom' },
    ]);
  });

  test('come from both sides of the antimeridian', () => {
    const bounds = { west: 176, south: -22, east: -170, north: -13 };
    const labels = findProminentPlaces(gazetteer, bounds, 20).map(({ label }) => label);
    expect(labels).toEqual(expect.arrayContaining(['Suva, Fiji', 'Apia, Samoa']));
  });
});
