/** Image files made on the spot, in the form that Playwright's file chooser takes. */
import type { FileChooser, Page } from '@playwright/test';

import { button } from './steps';

export const GPS_MARKER = 'GPS-DATUM-MARKER';

/** Red on the left half. The right half is blue in a JPEG and transparent in a PNG. */
export async function sampleImage(page: Page, name: string, width: number, height: number) {
  const mimeType = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
  const dataUri = await page.evaluate(
    ({ type, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d')!;
      pen.fillStyle = type === 'image/png' ? 'transparent' : 'blue';
      pen.fillRect(0, 0, size.width, size.height);
      pen.fillStyle = 'red';
      pen.fillRect(0, 0, size.width / 2, size.height);
      return canvas.toDataURL(type);
    },
    { type: mimeType, width, height },
  );
  return { name, mimeType, buffer: Buffer.from(dataUri.split(',')[1], 'base64') };
}

/** Stored as 2400 × 1800 and tagged to be turned clockwise, so that red is on top. With GPS tags. */
export async function sidewaysPhoto(page: Page) {
  const photo = await sampleImage(page, 'sideways.jpg', 2400, 1800);
  const tags = [
    '4d4d 002a 00000008', // big-endian TIFF, first directory at 8
    '0002 0112 0003 00000001 00060000', // orientation 6
    '8825 0004 00000001 00000026 00000000', // GPS directory at 38
    '0002 0001 0002 00000002 4e000000', // northern latitude
    '0012 0002 00000011 00000044 00000000', // map datum, as text at 68
  ];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tags.join('').replaceAll(' ', ''), 'hex'),
    Buffer.from(`${GPS_MARKER}\0`),
  ]);
  const start = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2]);
  return { ...photo, buffer: Buffer.concat([start, exif, photo.buffer.subarray(2)]) };
}

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** Starts in the open sheet that offers Camera and Gallery. */
export async function chooseFromGallery(page: Page, files: ChosenFiles) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').tap();
  await (await chooser).setFiles(files);
}
