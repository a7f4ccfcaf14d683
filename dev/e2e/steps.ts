export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export async function completeOnboarding(page, symptomName) {
  await press(page, 'Continue');
  await press(page, 'I understand');
  await press(page, 'Skip');
  await page.getByRole('textbox').fill(symptomName);
  await press(page, 'Start my diary');
}

/** Opens the form named `formName` for the selected day, runs `fillForm`, and saves the record at `time`. */
export async function logRecord(page, formName, time, fillForm) {
  await press(page, 'Add entry');
  await page.getByRole('dialog').getByRole('button', { name: formName }).click();
  await fillForm();
  await page.getByRole('button', { name: 'Date and time' }).click();
  await page.getByRole('textbox', { name: 'Time', exact: true }).fill(time);
  await press(page, 'Done');
  await press(page, 'Save');
  await page.waitForURL((url) => url.pathname === '/');
}

export async function rateSymptoms(page, ratings) {
  const thumbRadius = 10;
  for (const [index, rating] of ratings.entries()) {
    const slider = page.getByRole('slider').nth(index);
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: thumbRadius + ((width - 2 * thumbRadius) * rating) / 10, y: height / 2 } });
  }
}
