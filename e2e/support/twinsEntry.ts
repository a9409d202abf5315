import { createElement, createRef } from 'react';
import { createRoot } from 'react-dom/client';

import type { SignaturePadHandle } from '@/platform/signature/contract';
import { SignaturePad } from '@/platform/signature/SignaturePad';

export { imageSource } from '@/platform/images/imageSource';
export { instanceLock } from '@/platform/storage/instanceLock';
export { keyStore } from '@/platform/crypto/keyStore';

export * from '../../test/cipherContract';
export * from '../../test/storageContract';
export * from './storedData';

export const pad = createRef<SignaturePadHandle>();

/** Shows a signature pad that fills the window. */
export function showPad() {
  const holder = document.body.appendChild(document.createElement('div'));
  holder.style.cssText = 'position: fixed; inset: 0; display: flex';
  createRoot(holder).render(createElement(SignaturePad, { ref: pad, accessibilityLabel: 'Pad' }));
}

/** An image's size, and the nearest pure colour at each of `places`, given as fractions of it. */
export async function inspectImage(bytes: Uint8Array, places: number[][] = []) {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const { width, height } = bitmap;
  const pen = new OffscreenCanvas(width, height).getContext('2d')!;
  pen.drawImage(bitmap, 0, 0);
  const colours = places.map(([x, y]) => {
    const rgb = pen.getImageData(x * width, y * height, 1, 1).data.slice(0, 3);
    return `#${Array.from(rgb, (level) => (level > 127 ? 'f' : '0')).join('')}`;
  });
  return { width, height, colours };
}
