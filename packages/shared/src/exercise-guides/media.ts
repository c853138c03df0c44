/** The names of a built-in exercise's media files. */
export const mediaFilesOf = (exerciseId: string): { start: string; end: string; video: string } => ({
  start: `${exerciseId}-start.webp`,
  end: `${exerciseId}-end.webp`,
  video: `${exerciseId}.mp4`,
});

/** Where the server has a media file, from its origin. */
export const mediaPathOf = (file: string): string => `/api/exercises/media/${file}`;
