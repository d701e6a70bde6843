import { randomBytes } from 'node:crypto';
import { screen } from '@testing-library/react-native/pure';
import { camera } from './fakes/camera';
import { sqlite } from './fakes/sqlite';
import { launch, quit, see, tap, type, until } from './phone';
import { appWithServer, signIn } from './withServer';

const server = appWithServer();

test('a refused camera keeps the text, and a chosen photo reaches another phone whole', async () => {
  const base64 = `/9j/${randomBytes(30_000).toString('base64')}`;
  await server.addReport('colleague', await server.addAsset('V-1'));
  async function openReportAs(account) {
    launch();
    await signIn(account);
    await tap('Reports', 'tab');
    await tap(/Leaking gland/);
  }

  await openReportAs('inspector');
  await tap('Add update');
  await type('Update', 'Worse today');
  camera.answers = [{ errorCode: 'permission' }, { assets: [{ base64 }] }];
  await tap('Take photo');
  await see(/may not use the camera/);
  await tap('Choose photo');
  await until(() => screen.getByLabelText('Photo 1 of 1'));
  await tap('Save');
  await until(async () => {
    expect((await server.call('manager', '/sync')).reportUpdates).toMatchObject(
      [{ text: 'Worse today' }],
    );
    expect(await server.call('inspector', '/photos')).toEqual({ ids: [] });
  });

  await quit();
  sqlite.erase();
  await openReportAs('supervisor');
  await until(() =>
    expect(
      screen.UNSAFE_getAllByType('Image').map(image => image.props.source),
    ).toContainEqual({
      uri: `data:image/jpeg;base64,${base64}`,
    }),
  );
});
