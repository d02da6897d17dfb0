export const readLocalStorage = page =>
  page.evaluate(() => JSON.stringify(localStorage));

/** Waits until the app has stored a key that contains each of `keyParts`. */
export function waitUntilStored(page, keyParts) {
  return page.waitForFunction(
    parts =>
      parts.every(part =>
        Object.keys(localStorage).some(key => key.includes(part)),
      ),
    keyParts,
  );
}
