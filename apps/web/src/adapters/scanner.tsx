import type { ScannerProps } from '@turnout/client/platform/scanner.ts';
import { QRCanvas, rearCamera } from 'qr/dom.js';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

const FRAME_INTERVAL_MS = 80;

export function Scanner({ onScan, onFailure }: ScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (!videoRef.current) return;
    const controller = new AbortController();
    readCodes(videoRef.current, controller.signal, (text) => reportScan(text)).catch(
      (error: unknown) => {
        const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
        if (!controller.signal.aborted) onFailure(isDenied ? 'denied' : 'unavailable');
      },
    );
    return () => controller.abort();
  }, [onFailure]);

  return (
    <video ref={videoRef} muted style={{ width: '100%', height: '100%', objectFit: 'cover' }} />
  );
}

async function readCodes(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onScan: ScannerProps['onScan'],
): Promise<void> {
  const canvas = new QRCanvas({}, { cropToSquare: false });
  const camera = await rearCamera(video);
  const isFullSize = true;
  try {
    while (!signal.aborted) {
      const text = await camera.readFrame(canvas, isFullSize);
      if (typeof text === 'string') onScan(text);
      await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
  } finally {
    camera.stop();
  }
}
