export interface CaptureRequest {
  /** The `current` value of a ref to a visible, opaque `View` with `collapsable={false}`. */
  view: object;
  widthPx: number;
  heightPx: number;
  /** Must not exist; its directory must. */
  destinationPath: string;
}

export interface ViewCapturer {
  capturePng(request: CaptureRequest): Promise<void>;
}
