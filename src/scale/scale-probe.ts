import type { FrameFormat } from './decoders/frame-format';
import { ScaleConnection } from './scale-connection';
import { ScaleDiagnostics, type IndicatorReading } from './scale-diagnostics';
import type { ScaleProblem } from './scale-events';
import type { ScaleLink } from './scale-link';

export type ProbeResult =
  /** A frame without a unit is read as pounds. */
  | { status: 'readable'; format: FrameFormat; reading: IndicatorReading }
  | { status: 'failed'; problem: ScaleProblem; weightLogCsv: string };

/**
 * Reads one frame from a device before it is paired, on a connection that the recorder does not observe.
 * Returns a function that cancels the probe.
 */
export function probeScale(
  link: ScaleLink,
  scaleDeviceId: string,
  onResult: (result: ProbeResult) => void,
): () => void {
  const connection = new ScaleConnection(link);
  const diagnostics = new ScaleDiagnostics(connection);

  connection.subscribe(() => {
    const { format, reading } = diagnostics.getSnapshot();
    if (!format || !reading) return;
    connection.closeAttempt();
    onResult({ status: 'readable', format, reading });
  });
  connection.state.subscribe(({ problem }) => {
    if (problem) onResult({ status: 'failed', problem, weightLogCsv: diagnostics.formatWeightLog() });
  });

  // The `watch` role makes exactly one attempt.
  connection.state.setState({ pairing: { scaleDeviceId, scaleName: '', role: 'watch', indicatorUnit: 'lb' } });
  connection.connect({ isUserWaiting: true });
  return () => connection.closeAttempt();
}
