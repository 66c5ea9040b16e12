import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { wordingFor } from '../../i18n/wording';
import { test } from './preview';
import { tour, UNTRANSLATED } from './tour';

const PHONES = { small: { width: 360, height: 640 }, large: { width: 412, height: 915 } };
// Each language at the tightest fit, then the larger phone. LOOKS names others, and SHOTS a folder for pictures.
const LOOKS = (
  process.env.LOOKS ?? 'en-light-small-200,hi-light-small-200,bn-dark-small-200,en-dark-large-100'
).split(',');

/** Runs in the page: each piece of text in sight, and whether it is cut off or lies over another. */
function readScreen() {
  const pieces = [...document.querySelectorAll('main [dir=auto]')]
    .filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]') && element.textContent,
    )
    .map((element) => ({ element, box: element.getBoundingClientRect() }));
  const scrollerOf = (element, axis) => {
    const { parentElement: parent } = element;
    return !parent || getComputedStyle(parent)[axis] === 'auto' ? parent : scrollerOf(parent, axis);
  };
  const overlap = (a, b) =>
    Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > 1;

  return pieces.map(({ element, box }) => ({
    text: element.textContent,
    isCut:
      (element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== 'ellipsis') ||
      (!scrollerOf(element, 'overflowX') && (box.left < 0 || box.right > innerWidth)),
    overlaps: pieces.some(
      (other) =>
        other.element !== element &&
        overlap(box, other.box) &&
        scrollerOf(other.element, 'overflowY') === scrollerOf(element, 'overflowY'),
    ),
  }));
}

/** A picture of each screenful, from top to bottom. */
async function takePictures(page, prefix) {
  for (let part = 0, isLast = false; !isLast; part++) {
    isLast = await page.evaluate((index) => {
      const body = [...document.querySelectorAll('main div')].findLast(
        (each) =>
          each.scrollHeight > each.clientHeight &&
          getComputedStyle(each).overflowY === 'auto' &&
          !each.closest('[aria-hidden=true]'),
      );
      if (body) body.scrollTop = index * body.clientHeight;
      return !body || (index + 1.2) * body.clientHeight >= body.scrollHeight;
    }, part);
    await page.screenshot({ path: `${prefix}-${part}.png` });
  }
}

for (const look of LOOKS) {
  const [language, colorScheme, phone, textSize] = look.split('-');

  test.describe(look, () => {
    test.use({ locale: `${language}-IN`, colorScheme, viewport: PHONES[phone] });

    test('every screen is accessible, whole and in its language', async ({ app, page, browser }) => {
      test.setTimeout(900_000);
      await page.addInitScript((isLarge) => {
        if (!location.host) return;
        localStorage.setItem('dinbaki-preview.largeText', isLarge);
        localStorage.setItem('dinbaki-preview.android', 'true');
      }, textSize === '200');
      await app.open();
      let count = 10;

      await tour({ app, page, browser }, wordingFor(language), async (name) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            `axe on ${name}`,
          )
          .toEqual([]);

        const pieces = await page.evaluate(readScreen);
        expect
          .soft(
            pieces.filter(({ isCut, overlaps }) => isCut || overlaps),
            `layout of ${name}`,
          )
          .toEqual([]);
        const words = UNTRANSLATED.reduce(
          (rest, known) => rest.replaceAll(known, ''),
          pieces.map(({ text }) => text).join(' | '),
        );
        expect.soft(words, `words on ${name}`).toMatch({ en: /[a-z]/, hi: /[क-ह]/, bn: /[ক-হ]/ }[language]);
        expect.soft(words, `words on ${name}`).not.toMatch(language === 'en' ? /{{/ : /[a-z]{2}|[०-९০-৯]/);
        if (process.env.SHOTS) await takePictures(page, `${process.env.SHOTS}/${look}/${count++}-${name}`);
      });
    });
  });
}
