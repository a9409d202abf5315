/** It handles no pixels: an image here is the JSON text `{ name, pixels, format }`. */
import { randomUUID } from 'node:crypto';

import { File, Paths } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

class FakeBitmap {
  private released = false;

  constructor(
    private readonly name: string,
    readonly width: number,
    readonly height: number,
  ) {}

  resized({ width, height }: { width: number; height: number }) {
    if (this.released) throw new Error('Cannot use a shared object that was already released.');
    return new FakeBitmap(this.name, width, height);
  }

  async saveAsync({ format }: { format: string }) {
    const file = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.${format}`);
    file.create({ intermediates: true });
    file.write(JSON.stringify({ name: this.name, pixels: [this.width, this.height], format }));
    return { uri: file.uri };
  }

  release() {
    this.released = true;
  }
}

async function decoded(uri: string) {
  const { name, pixels } = JSON.parse(await new File(uri).text());
  if (!pixels) throw new Error(`Could not load the image: ${uri}`);
  return new FakeBitmap(name, pixels[0], pixels[1]);
}

export const ImageManipulator = {
  manipulate(source: string | FakeBitmap) {
    let size: { width: number; height: number } | undefined;
    return {
      resize(wanted: typeof size) {
        size = wanted;
        return this;
      },
      async renderAsync() {
        const image = typeof source === 'string' ? await decoded(source) : source;
        return image.resized(size ?? image);
      },
      release() {},
    };
  },
};
