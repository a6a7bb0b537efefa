import { limits, Refusal } from '@fullside/core';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';
import type { PhotoKind } from '../db';

export type EncodedPhoto = { kind: PhotoKind; image: Buffer; thumbnail: Buffer };

// The longest side in pixels. A cover has to fill a 1080x1920 story.
const sizes = {
  cover: { image: 2560, thumbnail: 480 },
  receipt: { image: 2000, thumbnail: 240 },
  avatar: { image: 640, thumbnail: 160 },
};

const readableFormats = ['jpeg', 'png', 'webp'];

// Each photo is read once, so libvips's cache would only hold memory.
sharp.cache(false);

function unreadable(): never {
  throw new Refusal('photo_unreadable');
}

/** Upright JPEGs without any metadata, so that no location leaves with the photo. */
async function encode(kind: PhotoKind, bytes: Buffer): Promise<EncodedPhoto> {
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable);
  if (header.compression === 'hevc') throw new Refusal('photo_heic');
  if (!readableFormats.includes(header.format)) unreadable();
  if (header.width * header.height > limits.photoPixels) throw new Refusal('photo_too_many_pixels');

  const fit = (source: Buffer, side: number) =>
    sharp(source)
      .autoOrient()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(unreadable);
  const image = await fit(bytes, sizes[kind].image);
  return { kind, image, thumbnail: await fit(image, sizes[kind].thumbnail) };
}

/** Reads the multipart field `photo`. Call it before `write`, so that no upload holds a lock. */
export async function receivePhoto(request: FastifyRequest, kind: PhotoKind) {
  const upload = request.isMultipart() ? await request.file() : undefined;
  if (upload?.fieldname !== 'photo') throw new Refusal('photo_missing');
  return encode(kind, await upload.toBuffer());
}
