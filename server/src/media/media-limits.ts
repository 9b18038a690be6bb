const MEGABYTE = 1024 * 1024;

export const MAXIMUM_AUDIO_BYTES = 20 * MEGABYTE;
export const MAXIMUM_IMAGE_BYTES = 10 * MEGABYTE;
export const MAXIMUM_IMAGE_PIXELS = 50_000_000;

/** The stored sizes of an image, ascending. */
export const IMAGE_WIDTHS = [128, 384, 1024];
export const LARGEST_IMAGE_WIDTH = Math.max(...IMAGE_WIDTHS);
