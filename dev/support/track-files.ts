// Writes activity files as devices do, for the tests and the benchmark.
import { buffer } from 'node:stream/consumers';
import { splitSegments } from '@turnout/domain/activities/route-points.ts';
import type { Fix, RoutePoint } from '@turnout/domain/activities/route.ts';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser';
import yazl from 'yazl';

const FIT_MESSAGES = { session: 18, record: 20, event: 21 };
const FIT_SPORT_RUNNING = 1;
const FIT_TIMER_EVENT = 0;
const FIT_STOP_ALL = 4;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

/** What the device states, which need not agree with its route. */
interface Totals {
  startMs: number;
  distanceM: number;
  durationSec: number;
}

function formatElement(name: string, content: string | number | undefined): string {
  return content === undefined ? '' : `<${name}>${content}</${name}>`;
}

function formatTime(t: number | undefined): string | undefined {
  return t === undefined ? undefined : new Date(t).toISOString();
}

export function buildGpx(route: RoutePoint[], sport?: string): string {
  const formatPoint = ({ lat, lon, t, elevationM, heartRateBpm }: RoutePoint): string =>
    `<trkpt lat="${lat}" lon="${lon}">${formatElement('ele', elevationM)}${formatElement('time', formatTime(t))}
<extensions><ns3:TrackPointExtension>${formatElement('ns3:hr', heartRateBpm)}</ns3:TrackPointExtension></extensions></trkpt>\n`;
  const segments = splitSegments(route).map((points) =>
    formatElement('trkseg', points.map(formatPoint).join('')),
  );
  return `<?xml version="1.0"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<trk>${formatElement('type', sport)}${segments.join('')}</trk></gpx>\n`;
}

export function buildTcx(route: RoutePoint[], { startMs, distanceM, durationSec }: Totals): string {
  const formatPoint = ({ lat, lon, t, elevationM, heartRateBpm }: RoutePoint): string =>
    `<Trackpoint>${formatElement('Time', formatTime(t))}<Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
${formatElement('AltitudeMeters', elevationM)}<HeartRateBpm>${formatElement('Value', heartRateBpm)}</HeartRateBpm></Trackpoint>\n`;
  const tracks = splitSegments(route).map((points) =>
    formatElement('Track', points.map(formatPoint).join('')),
  );
  return `<?xml version="1.0"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities><Activity Sport="Running"><Lap StartTime="${formatTime(startMs)}">
<TotalTimeSeconds>${durationSec}</TotalTimeSeconds><DistanceMeters>${distanceM}</DistanceMeters>
${tracks.join('')}</Lap></Activity></Activities></TrainingCenterDatabase>\n`;
}

function toByteField(number: number, value: number): FitEncoderField {
  return { number, value, size: 1, baseType: FitBaseType.Uint8 };
}

function toUint32Field(number: number, value: number): FitEncoderField {
  return { number, value: Math.round(value), size: 4, baseType: FitBaseType.Uint32 };
}

function toTimeField(number: number, t: number): FitEncoderField {
  return toUint32Field(number, FitEncoder.toFitTimestamp(new Date(t)));
}

function toDegreesField(number: number, degrees: number): FitEncoderField {
  const value = Math.round(degrees * SEMICIRCLES_PER_DEGREE);
  return { number, value, size: 4, baseType: FitBaseType.Sint32 };
}

/** The field numbers and scales are those of the FIT profile. */
export function buildFit(route: Fix[], { startMs, distanceM, durationSec }: Totals): Uint8Array {
  const encoder = new FitEncoder();
  for (const [index, { lat, lon, t, segment, heartRateBpm = 0 }] of route.entries()) {
    const time = toTimeField(253, t);
    encoder.writeMessage(FIT_MESSAGES.record, [
      time,
      toDegreesField(0, lat),
      toDegreesField(1, lon),
      toByteField(3, heartRateBpm),
    ]);
    if (route[index + 1]?.segment !== segment) {
      encoder.writeMessage(FIT_MESSAGES.event, [
        time,
        toByteField(0, FIT_TIMER_EVENT),
        toByteField(1, FIT_STOP_ALL),
      ]);
    }
  }
  encoder.writeMessage(FIT_MESSAGES.session, [
    toTimeField(2, startMs),
    toByteField(5, FIT_SPORT_RUNNING),
    toUint32Field(8, durationSec * 1000),
    toUint32Field(9, distanceM * 100),
  ]);
  return encoder.close();
}

export function buildZip(contentsByName: Record<string, string | Uint8Array>): Promise<Buffer> {
  const zip = new yazl.ZipFile();
  for (const [name, content] of Object.entries(contentsByName)) {
    zip.addBuffer(Buffer.from(content), name, { compress: !name.endsWith('.gz') });
  }
  zip.end();
  return buffer(zip.outputStream);
}
