/** A run of six minutes. */
export const GPX = `<gpx><trk><trkseg>
  <trkpt lat="53.90" lon="-1.7"><time>2026-06-05T08:00:00Z</time></trkpt>
  <trkpt lat="53.91" lon="-1.7"><time>2026-06-05T08:06:00Z</time></trkpt>
</trkseg></trk></gpx>`;
