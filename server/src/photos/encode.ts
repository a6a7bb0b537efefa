import { limits, Refusal } from '@fullside/core';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';
import type { PhotoKind } from '../db';

export type EncodedPhoto = { kind: PhotoKind; image: Buffer; thumbnail: Buffer };

// The longest side in pixels. A cover has to fill a 1080x1920 story.
const maxDimensions = {
  cover: { image: 2560, thumbnail: 480 },
  receipt: { image: 2000, thumbnail: 240 },
  avatar: { image: 640, thumbnail: 160 },
};

const readableFormats = ['jpeg', 'png', 'webp'];

// Each photo is read once, so libvips's cache would only hold memory.
sharp.cache(false);

function throwUnreadable(): never {
  throw new Refusal('photo_unreadable');
}

async function validatePhoto(bytes: Buffer) {
  if (bytes.length === 0) throwUnreadable();
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwUnreadable);
  if (header.compression === 'hevc') throw new Refusal('photo_heic');
  if (!readableFormats.includes(header.format)) throwUnreadable();
  if (header.width * header.height > limits.photoPixels) throw new Refusal('photo_too_many_pixels');
}

/** Returns an upright JPEG without metadata, so that no location is stored with the photo. */
const encodeJpeg = (source: Buffer, maxDimension: number) =>
  sharp(source)
    .autoOrient()
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(throwUnreadable);

async function readUpload(request: FastifyRequest) {
  const upload = request.isMultipart() ? await request.file().catch(throwUnreadable) : undefined;
  if (upload?.fieldname !== 'photo') throw new Refusal('photo_missing');
  const bytes = await upload.toBuffer().catch(() => null);
  // `toBuffer` does not always reject when the file is just over the limit.
  if (upload.file.truncated) throw new Refusal('photo_too_large');
  return bytes ?? throwUnreadable();
}

/** Reads the multipart field `photo`. Call it before `write`, so that no upload holds a lock. */
export async function receivePhoto(
  request: FastifyRequest,
  kind: PhotoKind,
): Promise<EncodedPhoto> {
  const bytes = await readUpload(request);
  await validatePhoto(bytes);
  const image = await encodeJpeg(bytes, maxDimensions[kind].image);
  return { kind, image, thumbnail: await encodeJpeg(image, maxDimensions[kind].thumbnail) };
}
