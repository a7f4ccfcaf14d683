import { defineScreenshots } from './capture';

async function scrollList(page, deltaX, deltaY) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.7);
  await page.mouse.wheel(deltaX, deltaY);
  await page.waitForTimeout(300);
}

/** A virtualised list grows as it scrolls, so its end takes several steps. */
async function scrollToEnd(page) {
  for (let step = 0; step < 6; step++) await scrollList(page, 0, 5000);
}

const waitForResult = (page, t) =>
  page.getByRole('button', { name: t('analysis.filters.noAllergenFilter'), exact: true, disabled: false }).waitFor();

async function captureLevels({ page, t, press, capture }) {
  await capture('simple');
  await scrollList(page, 0, 700);
  await capture('simple-middle');
  await scrollToEnd(page);
  await capture('simple-end');
  await scrollList(page, 0, -50_000);
  await press(t('analysis.levels.detailed'), 'radio');
  await capture('detailed');
  await press(t('analysis.levels.scientific'), 'radio');
  await capture('scientific');
  await scrollList(page, 300, 0);
  await scrollList(page, 0, 400);
  await capture('scientific-scrolled');
  await scrollList(page, 2000, 0);
  await scrollToEnd(page);
  await capture('scientific-end');
}

async function captureFinding({ page, t, capture }, daysPerPeriod = 1) {
  await page.getByText(t('analysis.finding.timeline.subtitle', { count: daysPerPeriod })).waitFor();
  await capture('top');
  await scrollList(page, 0, 520);
  await capture('scrolled');
}

for (const scenario of ['demo', 'long-names', 'first-week']) {
  defineScreenshots(`analysis-${scenario}-triggers`, `/analysis?scenario=${scenario}`, async (walk) => {
    await waitForResult(walk.page, walk.t);
    await captureLevels(walk);
  });
}

async function openMedicationTab({ page, t, press }) {
  await press(t('analysis.tabs.medication'), 'tab');
  await waitForResult(page, t);
}

for (const scenario of ['demo', 'long-names']) {
  defineScreenshots(`analysis-${scenario}-medication`, `/analysis?scenario=${scenario}`, async (walk) => {
    await openMedicationTab(walk);
    await captureLevels(walk);
  });
}

defineScreenshots('analysis-first-week-medication', '/analysis?scenario=first-week', async (walk) => {
  await openMedicationTab(walk);
  await walk.capture('empty');
});

defineScreenshots('analysis-sheet', '/analysis?scenario=demo', async ({ page, t, press, capture }) => {
  await waitForResult(page, t);
  await press(t('analysis.filters.noAllergenFilter'));
  await capture('filter');
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await capture('filtered');
  await press(t('analysis.levels.scientific'), 'radio');
  await press(t('analysis.guide.title'));
  await capture('guide');
  await press(t('common.actions.close'));
  await scrollList(page, 2000, 0);
  await press(t('analysis.levels.detailed'), 'radio');
  await capture('after-table');
});

defineScreenshots('analysis-empty', '/analysis?scenario=empty', async ({ page, t, capture }) => {
  await page.getByText(t('analysis.empty.entries.title')).waitFor();
  await capture('diary');
});

for (const fault of ['loading', 'read']) {
  defineScreenshots(`analysis-fault-${fault}`, `/analysis?scenario=demo&fault=${fault}`, ({ capture }) =>
    capture('tab'),
  );
}

const FINDINGS = {
  consistent: 'scenario=demo&allergenId=cat&fieldId=itching',
  shared: 'scenario=demo&allergenId=milk&fieldId=bloating',
  uncertain: 'scenario=demo&allergenId=oat&fieldId=itching',
  lower: 'scenario=demo&allergenId=egg&fieldId=headache',
  none: 'scenario=demo&allergenId=banana&fieldId=sneezing',
  insufficient: 'scenario=first-week&allergenId=egg&fieldId=bloating',
  'long-names': 'scenario=long-names&allergenId=long-name-allergen&fieldId=itching',
};

for (const [name, query] of Object.entries(FINDINGS))
  defineScreenshots(`finding-${name}`, `/finding?${query}`, captureFinding);

defineScreenshots('finding-missing', '/finding?scenario=demo&allergenId=deleted', async ({ page, t, capture }) => {
  await page.getByText(t('analysis.finding.missingTitle')).waitFor();
  await capture('top');
});

defineScreenshots('finding-ten-years', '/analysis?scenario=ten-years', async (walk) => {
  const { page, t, press } = walk;
  await press(t('common.range.lastDays', { dayCount: 90 }));
  await press(t('common.range.all'), 'radio');
  await page.getByRole('button', { name: 'Itching' }).first().click();
  await captureFinding(walk, 30);
});
