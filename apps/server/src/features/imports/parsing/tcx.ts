import { cleanSample, createPlannedRouteError, type Sample, type Track } from './track.ts';
import { parseXmlNumber, parseXmlTime, walkXml } from './xml.ts';

export function readTcx(xml: string): Track[] {
  const tracks: Track[] = [];
  let track: Track = { samples: [] };
  let sample: Sample = {};
  let segment = 0;
  let isNewLap = true;
  let courseCount = 0;

  function addToTotal(total: 'distanceM' | 'durationSec', text: string): void {
    track[total] = (track[total] ?? 0) + (parseXmlNumber(text) || 0);
  }

  function closeActivity(): void {
    tracks.push(track);
    // The points of a course that follows belong to no activity.
    track = { samples: [] };
  }

  function openActivity({ Sport }: Record<string, string>): void {
    track = { samples: [], sport: Sport };
    segment = 0;
  }

  walkXml(xml, {
    onOpen: {
      'Activities/Activity': openActivity,
      'FirstSport/Activity': openActivity,
      'NextSport/Activity': openActivity,
      'Courses/Course': () => (courseCount += 1),
      'Activity/Lap': ({ StartTime }) => {
        if (StartTime) track.startMs ??= parseXmlTime(StartTime);
        isNewLap = true;
      },
      // A lap continues the one before it. Only a further track within a lap follows a pause.
      'Lap/Track': () => {
        if (!isNewLap) segment += 1;
        isNewLap = false;
      },
      'Track/Trackpoint': () => (sample = { segment }),
    },
    onClose: {
      'Activities/Activity': closeActivity,
      'FirstSport/Activity': closeActivity,
      'NextSport/Activity': closeActivity,
      'Activity/Notes': (text) => (track.notes = text),
      'Lap/DistanceMeters': (text) => addToTotal('distanceM', text),
      'Lap/TotalTimeSeconds': (text) => addToTotal('durationSec', text),
      'Trackpoint/Time': (text) => (sample.t = parseXmlTime(text)),
      'Position/LatitudeDegrees': (text) => (sample.lat = parseXmlNumber(text)),
      'Position/LongitudeDegrees': (text) => (sample.lon = parseXmlNumber(text)),
      'Trackpoint/AltitudeMeters': (text) => (sample.elevationM = parseXmlNumber(text)),
      'HeartRateBpm/Value': (text) => (sample.heartRateBpm = parseXmlNumber(text)),
      'Track/Trackpoint': () => track.samples.push(cleanSample(sample)),
    },
  });

  if (tracks.length === 0 && courseCount > 0) throw createPlannedRouteError();
  return tracks;
}
