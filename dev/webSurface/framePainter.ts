/** Paints JPEG frames on `canvas`. Of those that arrive during a decode, only the last is kept. */
export function createFramePainter(canvas: HTMLCanvasElement): (jpeg: Blob) => Promise<void> {
  let pendingFrame: Blob | undefined;
  let isPainting = false;

  return async function paintFrame(jpeg) {
    pendingFrame = jpeg;
    if (isPainting) return;
    isPainting = true;
    try {
      while (pendingFrame) {
        const frame = pendingFrame;
        pendingFrame = undefined;
        const bitmap = await createImageBitmap(frame);
        canvas.width = bitmap.width;
        canvas.height = bitmap.height;
        canvas.getContext("bitmaprenderer")?.transferFromImageBitmap(bitmap);
      }
    } finally {
      isPainting = false;
    }
  };
}
