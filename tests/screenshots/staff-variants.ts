import { getLocale } from '@/i18n';

import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { saveScreenshot, saveScreenshots } from './save-screenshot';
import { scaleFonts } from './scale-fonts';

const NARROW_PHONE = { width: 360, height: 780 };
const SMALL_PHONE = { width: 320, height: 568 };

const TYPICAL_CONTENT = {
  code: 'A42',
  customerName: 'Maria Santos',
  roomLabel: 'Room 01',
  unitName: 'Riverside Clinic',
  staffName: 'Priya Nair',
};

const LONGEST_CONTENT = {
  code: 'WWWW8888',
  customerName: 'Maria Aparecida da Conceição Albuquerque de Vasconcelos Figueiredo dos Santos e Silva Nascimento Jr.',
  roomLabel: 'Consultation et vaccination 12',
  unitName: 'Centre hospitalier universitaire de Saint-Germain-en-Laye 12',
  staffName: 'Maria Aparecida da Conceição Albuquerque de Vasconcelos Melo',
};

/** `extraViewports` apply to main screens only. */
const VARIANTS = [
  { name: 'en', language: 'en', content: TYPICAL_CONTENT, extraViewports: [VIEWPORTS.tablet, VIEWPORTS.desktop] },
  { name: 'fr', language: 'fr', content: LONGEST_CONTENT, viewport: NARROW_PHONE, extraViewports: [SMALL_PHONE] },
  { name: 'ar', language: 'ar', content: LONGEST_CONTENT },
  { name: 'font-scale', language: 'en', content: TYPICAL_CONTENT, isFontScaled: true },
];

/** Matches an accessible name that starts with `label`, ignoring the isolates that wrap right-to-left text. */
function buildNamePattern(label) {
  return new RegExp(`^\u2068?${label.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s')}`);
}

function createDriver(page, { name: variantName, extraViewports = [], isFontScaled }) {
  const getControl = (role, label) => page.getByRole(role, { name: buildNamePattern(label) }).last();
  const waitForText = (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

  async function captureState(name, visibleText) {
    if (visibleText) await waitForText(visibleText);
    if (isFontScaled) await scaleFonts(page);
    await saveScreenshot(page, `${variantName}/${name}`);
  }

  return {
    page,
    getControl,
    waitForText,
    pressButton: (label) => getControl('button', label).click(),
    selectOption: (label) => getControl('radio', label).click(),
    selectTab: (label) => getControl('tab', label).click(),
    fillField: (label, text) => getControl('textbox', label).fill(text),
    /** Saves `screenshots/<variant>/<name>` once `visibleText` is on screen. */
    captureState,
    /** Like `captureState`, and also at the variant's other window sizes. */
    async captureScreen(name, visibleText) {
      await captureState(name, visibleText);
      await saveScreenshots(page, `${variantName}/${name}`, extraViewports);
    },
  };
}

/**
 * Declares one test for each variant: English, French and Arabic with the longest content, and 200% font scale.
 * `runTest` receives `t`, `content`, `language` and `openApp(options)`, which takes the options of `openPhone`.
 */
export function testEachVariant(title, runTest) {
  for (const variant of VARIANTS) {
    const { name, language, content, viewport = VIEWPORTS.phone } = variant;
    test(`${title} [${name}]`, ({ openPhone }) => {
      const openApp = async (options) =>
        createDriver(await openPhone({ locale: language, viewport, ...options }), variant);
      return runTest({ t: getLocale(language).t, content, language, openApp });
    });
  }
}
