export interface Size {
  width: number;
  height: number;
}

/** An upright picture with four bytes a pixel. Its rows may be padded by whole pixels. */
export interface Pixels extends Size {
  data: Uint8Array;
  bytesPerRow: number;
  order: 'rgba' | 'bgra';
  /** True when the picture is as a mirror shows it. Sampling undoes that. */
  mirrored: boolean;
}
