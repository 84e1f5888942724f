import { exportedActivitySchema, GPX_EXTENSION_ELEMENT } from '../../activities/gpx-extension.ts';
import { cleanSample, createPlannedRouteError, type Sample, type Track } from './track.ts';
import { parseXmlNumber, parseXmlTime, walkXml } from './xml.ts';

/** Reads GPX 1.0 or 1.1. All of a file's tracks and segments are segments of one activity. */
export function readGpx(xml: string): Track[] {
  const track: Track = { samples: [] };
  const labels: { name?: string; description?: string } = {};
  let sample: Sample = {};
  let segment = 0;
  let plannedRouteCount = 0;

  function setHeartRate(text: string): void {
    sample.heartRateBpm = parseXmlNumber(text);
  }

  walkXml(xml, {
    onOpen: {
      'gpx/rte': () => (plannedRouteCount += 1),
      'trkseg/trkpt': ({ lat, lon }) => {
        sample = { lat: parseXmlNumber(lat), lon: parseXmlNumber(lon), segment };
      },
    },
    onClose: {
      'trk/trkseg': () => (segment += 1),
      'trk/name': (text) => (labels.name ??= text),
      'trk/desc': (text) => (labels.description ??= text),
      'trk/type': (text) => (track.sport ??= text),
      'trkpt/time': (text) => (sample.t = parseXmlTime(text)),
      'trkpt/ele': (text) => (sample.elevationM = parseXmlNumber(text)),
      'TrackPointExtension/hr': setHeartRate,
      'extensions/hr': setHeartRate,
      'extensions/heartrate': setHeartRate,
      'trkseg/trkpt': () => track.samples.push(cleanSample(sample)),
      [`extensions/${GPX_EXTENSION_ELEMENT}`]: (text) => {
        track.exportedActivity = exportedActivitySchema.parse(JSON.parse(text));
      },
    },
  });

  if (track.samples.length === 0 && !track.exportedActivity) {
    if (plannedRouteCount > 0) throw createPlannedRouteError();
    return [];
  }
  return [{ ...track, notes: [labels.name, labels.description].filter(Boolean).join('\n') }];
}
