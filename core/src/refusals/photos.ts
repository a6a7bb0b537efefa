import { limits } from '../limits';

export const photoRefusals = {
  photo_missing: [400, 'Attach a photo in the field "photo".'],
  photo_unreadable: [400, "That file isn't a photo. Choose a JPEG, PNG or WebP."],
  photo_heic: [400, "HEIC photos can't be read here. Save it as a JPEG and try again."],
  photo_too_large: [413, `A photo can be ${limits.photoBytes / 1024 / 1024} MB at most.`],
  photo_too_many_pixels: [413, `A photo can be ${limits.photoPixels / 1e6} megapixels at most.`],
} as const;
