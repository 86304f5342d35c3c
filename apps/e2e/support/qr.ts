import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';

const asDataUrl = (png: Buffer) =>
  `data:image/png;base64,${png.toString('base64')}`;

/** Decodes what is really on screen, with a reader that the app does not use. */
export async function readQr(shown: Locator): Promise<string | undefined> {
  const { pixels, width, height } = await shown.page().evaluate(
    async (url) => {
      const bitmap = await createImageBitmap(await (await fetch(url)).blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context?.drawImage(bitmap, 0, 0);
      return {
        width,
        height,
        pixels: [...(context?.getImageData(0, 0, width, height).data ?? [])],
      };
    },
    asDataUrl(await shown.screenshot()),
  );
  return jsQR(Uint8ClampedArray.from(pixels), width, height)?.data;
}

/** For `prepare`: gives the phone a camera that is pointed at this picture. */
export const cameraSeeing = (png: Buffer) => (page: Page) =>
  page.addInitScript((url) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const picture = await createImageBitmap(await (await fetch(url)).blob());
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 640,
        height: 480,
      });
      const draw = () =>
        canvas
          .getContext('2d')
          ?.drawImage(
            picture,
            (canvas.width - picture.width) / 2,
            (canvas.height - picture.height) / 2,
          );
      draw();
      setInterval(draw, 100);
      return canvas.captureStream();
    };
  }, asDataUrl(png));
