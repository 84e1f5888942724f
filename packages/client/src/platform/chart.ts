export interface LineChartProps {
  width: number;
  height: number;
  /** `[time in Unix milliseconds, value]`, oldest first. */
  points: [number, number][];
  /** The range of the time axis, in Unix milliseconds. */
  startMs: number;
  endMs: number;
}
