import { openAsset, sheet, shown } from './support/assets';
import { ARABIC, expect, test } from './support/fixtures';
import { synced } from './support/frame';

const ARABIC_NOTE = 'K-31 يجب أن يفتح بعد K-32';

/** The parts of an element's text, in the order in which they are drawn from left to right. */
function asDrawn(element, parts) {
  return shown(element)
    .first()
    .evaluate(({ firstChild: text }, wanted) => {
      const leftOf = part => {
        const range = document.createRange();
        range.setStart(text, text.data.indexOf(part));
        range.setEnd(text, text.data.indexOf(part) + part.length);
        return range.getBoundingClientRect().left;
      };
      return wanted.toSorted((one, other) => leftOf(one) - leftOf(other));
    }, parts);
}

for (const [language, options, open] of [
  ['English', {}, 'Open'],
  ['Arabic', ARABIC, 'فتح'],
]) {
  test(`in the ${language} app, each text is drawn in the direction of its words`, async ({
    openDevice,
    server,
  }) => {
    const valve = await server.addAsset('V-1', {
      name: 'N-1 خلف المدرسة قرب N-2',
    });
    await server.send('inspector', 'command', {
      assetId: valve.id,
      action: 'close',
      note: ARABIC_NOTE,
      issuedAt: new Date().toISOString(),
      baseVersion: 1,
    });
    const report = await server.addReport('inspector', valve, {
      title: 'أغلق T-1، T-2 ثم 77-W',
      description: 'السوق gate leaks at D-1',
    });
    const page = await openDevice('inspector', options);
    const drawn = (...parts) => asDrawn(page.getByText(parts[0]), parts);
    await synced(page);

    await openAsset(page, valve);
    expect(await drawn('K-31', 'K-32')).toEqual(['K-32', 'K-31']);
    expect(await drawn('N-1', 'N-2')).toEqual(['N-2', 'N-1']);
    await page.getByRole('button', { name: open, exact: true }).click();
    const field = sheet(page).getByRole('textbox');
    await field.fill(ARABIC_NOTE);
    await expect(field).toHaveCSS('direction', 'rtl');
    await field.fill('السوق gate is stiff');
    await expect(field).toHaveCSS('direction', 'ltr');
    await field.clear();

    await page.goto(`/reports/${report.id}`);
    expect(await drawn('T-1', 'T-2', '77', 'W')).toEqual([
      '77',
      'W',
      'T-2',
      'T-1',
    ]);
    expect(await drawn('D-1', 'السوق')).toEqual(['السوق', 'D-1']);
  });
}
