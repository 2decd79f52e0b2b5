export const IMAGES_DIRECTORY = 'images';
export const EXPORTS_DIRECTORY = 'exports';
