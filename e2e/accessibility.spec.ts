import { randomUUID } from 'node:crypto';
import axe from 'axe-core';
import { sheet, shown } from './support/assets';
import {
  accounts,
  ARABIC,
  DESK,
  expect,
  signIn,
  test,
} from './support/fixtures';
import { synced } from './support/frame';
import {
  isolateAt,
  isolationRows,
  metresFromCentre,
} from './support/isolation';

/** Follows an address as the browser's Forward does, without loading the app again. */
function follow(page, address) {
  return page.evaluate(path => {
    window.history.pushState(null, '', path);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, address);
}

function faultsOn(page) {
  return page.evaluate(async () => {
    const { violations } = await window.axe.run();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    const small = [
      ...document.querySelectorAll(
        'button, input, textarea, [role=tab], [role=radio], [role=checkbox]',
      ),
    ]
      .filter(control => control.checkVisibility())
      .filter(
        control => Math.min(control.offsetWidth, control.offsetHeight) < 48,
      )
      .map(control => `under 48: ${control.outerHTML}`);
    return [...serious, ...small];
  });
}

/** Doubles the text, as a phone's largest setting does, and finds what is then out of reach. */
function faultsWithLargeText(page) {
  return page.evaluate(() => {
    const texts = [...document.querySelectorAll('#root [dir]')].filter(
      element => element.style.fontSize && element.checkVisibility(),
    );
    const scale = factor => {
      for (const { style } of texts) {
        style.fontSize = `${parseFloat(style.fontSize) * factor}px`;
        style.lineHeight = `${parseFloat(style.lineHeight) * factor}px`;
      }
    };
    const scrollsAlong = (element, overflow) =>
      element !== null &&
      (getComputedStyle(element)[overflow] === 'auto'
        ? element.clientHeight >= 48
        : scrollsAlong(element.parentElement, overflow));

    scale(2);
    const lost = texts.filter(text => {
      const { left, right, bottom } = text.getBoundingClientRect();
      return (
        ((left < -1 || right > innerWidth + 1) &&
          !scrollsAlong(text, 'overflowX')) ||
        (bottom > innerHeight + 1 && !scrollsAlong(text, 'overflowY'))
      );
    });
    scale(1 / 2);
    return texts.length > 0
      ? lost.map(text => `out of reach: ${text.textContent}`)
      : ['no text found'];
  });
}

const settings = [
  ['English, light, at a desk', DESK],
  [
    'Arabic, dark, on a small phone',
    { ...ARABIC, colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  ],
];

for (const [name, options] of settings) {
  test(`every screen passes axe, has targets of 48 or more and takes text at 200%: ${name}`, async ({
    openDevice,
    server,
  }) => {
    test.slow();
    const valve = await server.addAsset('V-1');
    await server.operate('inspector', valve, 'close');
    const report = await server.addReport('inspector', valve, {
      priority: 'urgent',
    });
    const line = await server.addLine('L-1', [
      metresFromCentre(-100, 0),
      metresFromCentre(100, 0),
    ]);
    const createdAt = new Date().toISOString();
    const { jobs } = await server.send('supervisor', 'job', {
      type: 'isolation',
      lineId: line.id,
      ...line.points[0],
      marks: [{ assetId: valve.id, mark: 'listed' }],
      createdAt,
    });
    const listId = randomUUID();
    await server.send('supervisor', 'switchList', {
      listId,
      name: 'Hill by night',
      steps: [{ assetId: valve.id, status: 'open' }],
      baseVersion: 0,
      createdAt,
    });
    const page = await openDevice(undefined, options);
    await page.evaluate(axe.source);
    const check = async screen => {
      await expect(
        page.getByRole('main').getByRole('button').first(),
      ).toBeVisible();
      await expect(shown(page.getByRole('progressbar'))).toHaveCount(0);
      // Colours are judged once nothing is fading in.
      await expect
        .configure({ soft: true })
        .poll(() => faultsOn(page), { message: screen, timeout: 10_000 })
        .toEqual([]);
      expect.soft(await faultsWithLargeText(page), screen).toEqual([]);
    };

    await check('sign-in');
    await signIn(page, accounts.manager.email);
    await synced(page);
    await check('/map');
    await isolateAt(page, metresFromCentre(60, 0));
    await expect(isolationRows(page)).toHaveCount(1);
    await check('an isolation');
    for (const address of [
      `/assets/${valve.id}`,
      '/edit',
      '/reports',
      `/reports/${report.id}`,
      '/new-report',
      '/history',
      '/monthly-summary',
      '/jobs',
      `/jobs/${jobs[0].id}`,
      `/lists/${listId}`,
      '/edit-list',
      '/checks',
      '/alerts',
      '/map?list=now',
      '/password',
      '/queue',
      '/offline-maps',
      '/profile',
    ]) {
      const titleBefore = await page.title();
      await follow(page, address);
      await expect(page).not.toHaveTitle(titleBefore);
      await check(address);
    }

    await page
      .getByRole('button', { name: /^(Sign out|تسجيل الخروج)$/ })
      .press('Enter');
    await expect(sheet(page).getByRole('button').first()).toBeFocused();
    await expect.poll(() => faultsOn(page)).toEqual([]);
    await page.keyboard.press('Escape');
    await expect(sheet(page)).toBeHidden();
  });
}
