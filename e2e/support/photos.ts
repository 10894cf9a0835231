import { button, expect } from './fixtures';

/** A landscape drawn in the browser, as the file that a camera would give. */
export async function photoFile(page, { hue = 200, width = 1200, height = 900 } = {}) {
  const dataUrl = await page.evaluate(
    ([hue, width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      const scenery = context.createLinearGradient(0, 0, 0, height);
      scenery.addColorStop(0, `hsl(${hue} 80% 65%)`);
      scenery.addColorStop(1, 'darkgreen');
      context.fillStyle = scenery;
      context.fillRect(0, 0, width, height);
      return canvas.toDataURL('image/jpeg');
    },
    [hue, width, height],
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export async function chooseFiles(page, files) {
  await expect(button(page, 'Choose photos')).not.toHaveAttribute('aria-busy', 'true');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (await chooser).setFiles(files);
}

/** Adds photos to the photo field that is on screen. */
export async function addPhotos(page, count = 1) {
  const hues = Array.from({ length: count }, (_, index) => 200 + index * 70);
  await chooseFiles(page, await Promise.all(hues.map((hue) => photoFile(page, { hue }))));
}
