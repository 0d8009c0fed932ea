import { fakeServer } from '../../testing/fake-server';
import { readInbox } from './inbox';

const notice = id => ({ id, title: 'Entered', body: '', data: { kind: 'entered', tone: 'good' } });
let stop;

/** An inbox that holds an empty poll as the server does. */
function start({ waiting = [], fails = () => false, canShow = () => true }) {
  const shown = [];
  const requests = fakeServer(async ({ url, body }) => {
    if (fails(url)) {
      return undefined;
    }
    if (body) {
      waiting = waiting.filter(({ id }) => !body.ids.includes(id));
    } else if (waiting.length === 0) {
      await new Promise(resolve => setTimeout(resolve, url.split('=')[1] * 1000));
    }
    return { data: { notices: waiting } };
  });
  const reader = {
    canShow: async () => canShow(),
    show: async notices => void shown.push(...notices),
  };
  void readInbox(reader, stop.signal);
  return { shown, urls: () => requests.map(({ url }) => url), waiting: () => waiting };
}

beforeEach(() => {
  jest.useFakeTimers();
  stop = new AbortController();
});
afterEach(() => stop.abort());

test('it shows, acknowledges, and polls again at once', async () => {
  const { shown, urls } = start({ waiting: [notice('a')] });
  await jest.advanceTimersByTimeAsync(8100);
  expect(shown).toEqual([notice('a')]);
  expect(urls()).toEqual(['/inbox?wait=0', '/inbox/ack', '/inbox?wait=8', '/inbox?wait=8']);
});

test('after an error it tries every 10 s, until it is stopped', async () => {
  const { urls } = start({ fails: () => true });
  await jest.advanceTimersByTimeAsync(25_000);
  expect(urls()).toHaveLength(3);
  stop.abort();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(urls()).toHaveLength(3);
});

test('a notice whose acknowledgement was lost is not shown twice', async () => {
  let lost = 0;
  const { shown, waiting } = start({
    waiting: [notice('a')],
    fails: url => url.endsWith('ack') && lost++ === 0,
  });
  await jest.advanceTimersByTimeAsync(11_000);
  expect(shown).toHaveLength(1);
  expect(waiting()).toEqual([]);
});

test('a notice that cannot be shown is left for its SMS, and shown when it can be', async () => {
  let visible = false;
  const { shown, waiting } = start({ waiting: [notice('a')], canShow: () => visible });
  await jest.advanceTimersByTimeAsync(90_000);
  expect(waiting()).toHaveLength(1);
  visible = true;
  await jest.advanceTimersByTimeAsync(10_000);
  expect(shown).toHaveLength(1);
  expect(waiting()).toEqual([]);
});
