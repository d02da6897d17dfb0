import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const FRAME_INTERVAL_MS = 250;
const MAX_FRAME_COUNT = 8;

/** Saves the page once two consecutive frames are equal, or after the last frame. */
export async function saveScreenshot(page, screenName, stateName) {
  let frame;
  for (let index = 0; index < MAX_FRAME_COUNT; index += 1) {
    const previousFrame = frame;
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    frame = await page.screenshot({ animations: 'disabled' });
    if (previousFrame?.equals(frame)) break;
  }
  const directory = path.join(OUTPUT_DIRECTORY, screenName);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${stateName}.png`), frame);
}

/** Enlarges the rendered text as a phone's font scale does; browsers have no such setting. */
export function scaleText(page, fontScale) {
  return page.evaluate(scale => {
    const elements = document.querySelectorAll(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    );
    const sizes = Array.from(elements, element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
