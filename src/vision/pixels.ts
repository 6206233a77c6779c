/** An upright picture with four bytes a pixel. Its rows may be padded. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
  order: 'rgba' | 'bgra';
  /** True when the picture is as a mirror shows it. Sampling undoes that. */
  mirrored: boolean;
}
