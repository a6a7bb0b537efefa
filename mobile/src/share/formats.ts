/** The size of each share image in pixels. */
export const imageSizes = {
  story: { width: 1080, height: 1920 },
  post: { width: 1080, height: 1080 },
};

export type ShareFormat = keyof typeof imageSizes;
