import { palette } from '@/theme/tokens';

import { JPEG_QUALITY, type PixelSize } from './imagePreparation';

/** In a browser: encodes what `draw` paints on a white canvas. */
export async function canvasBytes(
  { width, height }: PixelSize,
  mime: string,
  draw: (pen: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas.');
  pen.fillStyle = palette.white;
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  draw(pen);
  const blob = await canvas.convertToBlob({ type: mime, quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}
