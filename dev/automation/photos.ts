import type { Page } from '@playwright/test';

export interface ImageSize {
  width: number;
  height: number;
}

/**
 * Draws an image in `page` and encodes it as a camera would. Shapes at every scale and per-pixel
 * noise keep it from compressing better than a photo of a full box.
 */
export async function createPhotoJpeg(page: Page, size: ImageSize): Promise<Buffer> {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('getContext("2d") returned null');
    context.fillStyle = 'burlywood';
    context.fillRect(0, 0, width, height);
    for (let index = 1; index <= 6000; index += 1) {
      const radius = (0.25 * width) / Math.sqrt(index);
      const [x, y] = [Math.random() * width, Math.random() * height];
      context.fillStyle = `hsl(${Math.random() * 360} 35% ${15 + Math.random() * 70}% / 0.8)`;
      context.beginPath();
      context.ellipse(
        x,
        y,
        radius,
        radius * Math.random(),
        Math.random() * Math.PI,
        0,
        2 * Math.PI,
      );
      context.fill();
    }
    const image = context.getImageData(0, 0, width, height);
    image.data.forEach((value, index) => {
      if (index % 4 !== 3) image.data[index] = value + Math.random() * 24 - 12;
    });
    context.putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.92);
  }, size);
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/** Presses "Choose photos" in the open box form and selects one file per entry of `jpegs`. */
export async function choosePhotos(page: Page, jpegs: Buffer[]): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  const chooser = await chooserEvent;
  await chooser.setFiles(
    jpegs.map((buffer, index) => ({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** Opens the form's first photo in the viewer and returns its stored file. */
export async function readStoredPhoto(page: Page): Promise<ImageSize & { jpeg: Buffer }> {
  await page.getByRole('button', { name: 'View photo 1' }).click();
  const { bytes, ...size } = await page
    .getByRole('img', { name: 'Box contents' })
    .first()
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const response = await fetch(image.src);
      const fileBytes = [...new Uint8Array(await response.arrayBuffer())];
      return { width: image.naturalWidth, height: image.naturalHeight, bytes: fileBytes };
    });
  return { ...size, jpeg: Buffer.from(bytes) };
}
