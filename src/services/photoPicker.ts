export type PhotoSource = 'camera' | 'library';

export const MAX_PHOTO_SIDE_PX = 1280;
export const PHOTO_QUALITY_PERCENT = 80;

export type PhotoPickResult =
  { status: 'picked'; path: string } | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' };

export interface PhotoPicker {
  /**
   * `path` is a re-encoded JPEG without metadata, at most `MAX_PHOTO_SIDE_PX` a side, in the cache
   * directory. The caller moves or deletes it. Rejects when the photo cannot be read.
   */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
