import { createPhone } from '../../testing/realPhone';
import { startRealServer } from '../../testing/realServer';

jest.setTimeout(180_000);

let server, phone;

beforeAll(async () => (server = await startRealServer()));
afterAll(() => server.close());
beforeEach(() => (phone = createPhone(server)));
afterEach(() => phone.kill());

const untilAt = (name) => phone.waitFor(() => expect(phone.route()?.name).toBe(name));

test('a sign-up that was killed before its answer goes on to verification, once', async () => {
  await phone.launch();
  await phone.screen.findByRole('button', { name: 'Send code' });
  const { requestCode, signIn } = require('./signIn');
  await requestCode('010-7777-0001');
  await signIn('010-7777-0001', '000000');
  await phone.screen.findByLabelText('Nickname');

  await new Promise((answered) => {
    require('../../api/client').client.interceptors.response.use((response) =>
      response.config.url === '/me/profile' ? new Promise(() => answered()) : response
    );
    const profile = { nickname: '하늘', birthDate: '1995-03-02', adultConfirmed: true };
    require('./signUp').completeProfile(profile, { base64: '' });
  });
  // Jest can take longer to compile that screen than a toast stays.
  require('../../navigation/screens').stackScreens.VerifyNeighborhood();
  await phone.kill();

  await phone.launch();
  await untilAt('VerifyNeighborhood');
  await phone.screen.findByText(/photo was not saved/);
  expect(Object.keys(phone.storage).filter((key) => key.endsWith(':signUp'))).toEqual([]);
});

test('Updates is filled again when Android reopens the screens in a living process', async () => {
  const [host, me] = [await server.person(), await server.person()];
  const meetup = await host.host();
  await me.join(meetup);
  await host.post(`/api/meetups/${meetup.id}/cancel`, {});
  await me.post('/api/notifications/seen', {
    ids: (await me.get('/api/notifications')).items.map(({ id }) => id),
  });
  await phone.signIn(me);
  await phone.screen.findByRole('button', { name: /^Updates.*1/ });

  await phone.closeScreens();
  await phone.launch();
  await phone.screen.findByRole('button', { name: /^Updates.*1/ });
});
