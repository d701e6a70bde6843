import { readNearbyReports } from '../../../src/features/reports/nearby';
import { LINE, OPEN_VALVE } from '../support/town';
import { SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

/** So many metres north and east of the valve. */
const place = (north, east = 0) => ({
  lat: 31.95 + north / 110_900,
  lng: 35.91 + east / 94_500,
});

test('open reports within 50 m are found, unsent ones too, nearest first', async () => {
  const crew = await world.signedIn('supervisor');
  const file = (title, about) =>
    crew.submit('report', { title, priority: 'low', ...about });
  await file('On the valve', { assetId: OPEN_VALVE });
  await file('Inside', { lineId: LINE, ...place(58) });
  await file('Outside', { lineId: LINE, ...place(62) });
  await file('In the corner', { lineId: LINE, ...place(50, 40) });
  const { id: reportId } = await file('Mended', { lineId: LINE, ...place(10) });
  await world.time.pass(SECOND);
  crew.setAttached(false);
  await crew.submit('reportUpdate', { reportId, statusChange: 'resolved' });
  await file('Unsent', { lineId: LINE, ...place(12) });

  const nearby = await readNearbyReports(crew.disk, place(10));
  expect(nearby.map(one => `${one.subjectCode} ${one.title}`)).toEqual([
    'L-1 Unsent',
    'V-1 On the valve',
    'L-1 Inside',
  ]);
});
