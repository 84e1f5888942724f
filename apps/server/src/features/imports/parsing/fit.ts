import { round, sumBy, uniq } from 'es-toolkit';
import FitParser, { type ParsedFit } from 'fit-file-parser';
import { cleanSample, createPlannedRouteError, type Sample, type Track } from './track.ts';

/** About a centimetre, which is the format's own resolution. */
const DEGREE_DECIMAL_COUNT = 7;

/** The sessions of a multi-sport file become one activity. */
export async function readFit(bytes: Buffer<ArrayBuffer>): Promise<Track[]> {
  const files = await new FitParser().parseFilesAsync(bytes);
  const fileType = files[0]?.file_ids?.[0]?.type ?? 'activity';
  if (fileType === 'course') throw createPlannedRouteError();

  const samples = readSamples(files);
  const sessions = files.flatMap((file) => file.sessions ?? []);
  if (fileType !== 'activity' || samples.length + sessions.length === 0) return [];
  const sports = uniq(sessions.flatMap(({ sport }) => sport ?? []));
  return [
    {
      samples,
      sport: sports.length > 1 ? 'multisport' : sports[0]?.toString(),
      startMs: sessions[0]?.start_time?.getTime(),
      distanceM: sumBy(sessions, (session) => session.total_distance ?? 0),
      durationSec: sumBy(
        sessions,
        (session) => session.total_timer_time ?? session.total_elapsed_time ?? 0,
      ),
      elevationGainM: sumBy(sessions, (session) => session.total_ascent ?? 0),
    },
  ];
}

/** Each stop of the timer starts a segment. */
function readSamples(files: ParsedFit[]): Sample[] {
  const stopTimesMs = files
    .flatMap((file) => file.events ?? [])
    .filter(({ event, event_type }) => event === 'timer' && String(event_type).startsWith('stop'))
    .flatMap(({ timestamp }) => timestamp?.getTime() ?? [])
    .sort((a, b) => a - b);

  let segment = 0;
  return files
    .flatMap((file) => file.records ?? [])
    .map((record) => {
      const t = record.timestamp?.getTime();
      while (t !== undefined && t > (stopTimesMs[segment] ?? Infinity)) segment += 1;
      return cleanSample({
        lat: round(record.position_lat ?? NaN, DEGREE_DECIMAL_COUNT),
        lon: round(record.position_long ?? NaN, DEGREE_DECIMAL_COUNT),
        t,
        segment,
        elevationM: round(record.enhanced_altitude ?? record.altitude ?? NaN, 1),
        heartRateBpm: record.heart_rate,
      });
    });
}
