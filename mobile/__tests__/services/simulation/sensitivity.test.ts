import { findSuperseding } from '../../../../domain/src/rules/conflicts';
import { simulate } from './simulate';

jest.mock('../../../../domain/src/rules/conflicts', () => {
  const real = jest.requireActual('../../../../domain/src/rules/conflicts');
  return { ...real, findSuperseding: jest.fn(real.findSuperseding) };
});

// Each may run many seeds, beside the simulation that is using every core.
jest.setTimeout(300_000);

async function firstFailure(sabotage = undefined) {
  for (let seed = 1; seed <= 20; seed++) {
    const failure = await simulate(seed, sabotage).then(
      () => null,
      error => error.message,
    );
    if (failure) {
      return failure;
    }
  }
  return 'No seed failed.';
}

test('a seed repeats exactly', async () => {
  expect(await simulate(7)).toEqual(await simulate(7));
});

test('catches a server that takes a resent item for a new one', async () => {
  const failure = await firstFailure(link => {
    const { serve } = link;
    const seen = new Set();
    link.serve = async request => {
      const sent = request.body?.items;
      if (!sent) {
        return serve(request);
      }
      const items = sent.map(item =>
        seen.has(item.id) ? { ...item, id: item.id.replace(/^0/, 'e') } : item,
      );
      const reply = await serve({
        ...request,
        body: { ...request.body, items },
      });
      reply.data.results?.forEach((result, index) => {
        result.id = sent[index].id;
        seen.add(result.id);
      });
      return reply;
    };
  });
  expect(failure).toMatch(/^Seed \d+: [^]*(the server's record|verdict on)/);
  expect(failure).toMatch(/\d+ ms: device \d+ does/);
});

test('catches a cursor that steps over a change', async () => {
  const failure = await firstFailure(link => {
    const { serve } = link;
    link.serve = async request => {
      const reply = await serve(request);
      if (reply.data?.hasMore) {
        reply.data.assets.rows.pop();
      }
      return reply;
    };
  });
  expect(failure).toMatch(/^Seed \d+: [^]* on device \d+/);
});

test('catches a conflict rule that lets the last to arrive win', async () => {
  const real = findSuperseding.getMockImplementation();
  findSuperseding.mockImplementation(() => undefined);
  const failure = await firstFailure();
  findSuperseding.mockImplementation(real);
  expect(failure).toMatch(/^Seed \d+: [^]*verdict on/);
});

test('catches work that does not come back after a restore', async () => {
  const failure = await firstFailure(link => {
    const { serve } = link;
    link.serve = async request => {
      const sent = request.body?.items;
      if (!sent?.every(item => item.lostAt)) {
        return serve(request);
      }
      const reply = await serve({
        ...request,
        body: { ...request.body, items: [] },
      });
      reply.data.results &&= sent.map(({ id }) => ({ id, status: 'accepted' }));
      return reply;
    };
  });
  expect(failure).toMatch(
    /^Seed \d+: [^]*(the server's record|verdict on)[^]*backup put back/,
  );
});
