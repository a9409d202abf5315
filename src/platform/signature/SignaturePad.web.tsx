import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import InkPad from 'signature_pad';

import { canvasBytes } from '../images/canvasBytes';
import type { SignaturePadProps } from './contract';
import { signaturePen, SigningSurface } from './SigningSurface';
import { isWriting } from './strokes';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Sizing a canvas wipes it, so the strokes are drawn again. */
function fitToScreen(canvas: HTMLCanvasElement, pad: InkPad): void {
  // A hidden screen has no size.
  if (canvas.clientWidth === 0 || canvas.clientHeight === 0) return;
  canvas.width = canvas.clientWidth * devicePixelRatio;
  canvas.height = canvas.clientHeight * devicePixelRatio;
  canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
  pad.redraw();
}

function inkAsPng(canvas: HTMLCanvasElement, pad: InkPad): Promise<Uint8Array> {
  const points = pad.toData().flatMap((stroke) => stroke.points);
  const margin = signaturePen.maxWidth * 2;
  const span = (axis: 'x' | 'y', limit: number): [number, number] => {
    const places = points.map((point) => point[axis]);
    const start = Math.max(0, Math.floor((Math.min(...places) - margin) * devicePixelRatio));
    const end = Math.min(limit, Math.ceil((Math.max(...places) + margin) * devicePixelRatio));
    return [start, end - start];
  };
  const [left, width] = span('x', canvas.width);
  const [top, height] = span('y', canvas.height);
  return canvasBytes({ width, height }, 'image/png', (pen) => pen.drawImage(canvas, -left, -top));
}

export function SignaturePad({
  ref,
  accessibilityLabel,
  onStrokeStart,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<InkPad>(null);
  const reportStroke = useEffectEvent(() => onStrokeStart?.());

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new InkPad(canvas, signaturePen);
    padRef.current = pad;
    pad.addEventListener('beginStroke', () => reportStroke());
    const observer = new ResizeObserver(() => fitToScreen(canvas, pad));
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    clear: () => padRef.current?.clear(),
    async read(): Promise<Uint8Array | null> {
      const [canvas, pad] = [canvasRef.current, padRef.current];
      return canvas && pad && isWriting(pad.toData()) ? inkAsPng(canvas, pad) : null;
    },
  }));

  return (
    <SigningSurface accessibilityLabel={accessibilityLabel}>
      <canvas ref={canvasRef} style={FILL} />
    </SigningSurface>
  );
}
