import { File, Paths } from 'expo-file-system';
import { emptyPhone, put } from '../../test/support/phoneFiles';
import { files } from './files';

beforeEach(emptyPhone);
afterEach(() => jest.restoreAllMocks());

test('a recording is moved into the folder and read in parts', async () => {
  const { uri } = put(Paths.cache, 'take.bin', Uint8Array.of(1, 2, 3, 4, 5));
  expect(await files.adopt(uri, 'nora/recordings/a.bin')).toBe(5);
  expect(new File(uri).exists).toBe(false);
  expect([...(await files.readPart('nora/recordings/a.bin', 3, 10))]).toEqual([4, 5]);
  expect(await files.uri('nora/recordings/a.bin')).toBe(
    `${Paths.document.uri}nora/recordings/a.bin`,
  );
});

test('a document lent by another app is copied, and a failed copy leaves nothing', async () => {
  const copy = jest.spyOn(File.prototype, 'copy');
  copy.mockImplementationOnce(async (to) => (to as File).write('recipe'));
  expect(await files.adopt('content://documents/7', 'nora/a.txt')).toBe(6);

  copy.mockImplementationOnce(async (to) => {
    (to as File).write('rec');
    throw new Error('No space left');
  });
  await expect(files.adopt('content://documents/7', 'ada/b.txt')).rejects.toThrow('No space');
  expect(Paths.document.size).toBe(6);
});

test.each([1, 2, 3, 4, 5])(
  'text is old or new, never a part, if killed at step %i',
  async (last) => {
    await files.writeText('nora/outbox.json', 'the old text');
    let steps = 0;
    function step() {
      if (++steps === last) throw new Error('Killed');
    }
    const { write, moveSync } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, text) {
      write.call(this, text.slice(0, 5));
      step();
      write.call(this, text);
    });
    jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (this: File, to) {
      step();
      if (to.exists) to.delete();
      step();
      moveSync.call(this, to);
    });
    await expect(files.writeText('nora/outbox.json', 'the new text')).rejects.toThrow('Killed');
    jest.restoreAllMocks();

    expect(await files.list('nora')).toEqual(['outbox.json']);
    expect(await files.readText('nora/outbox.json')).toBe(
      last <= 3 ? 'the old text' : 'the new text',
    );
    await files.writeText('nora/outbox.json', 'Åsa’s 🌙');
    expect(await files.readText('nora/outbox.json')).toBe('Åsa’s 🌙');
  },
);

test('what is missing is no error, and removing a folder spares its neighbours', async () => {
  expect([await files.size('x'), await files.readText('x'), await files.list('x')]).toEqual([
    null,
    null,
    [],
  ]);
  await files.remove('x');
  for (const path of ['nora/a', 'nora/b', 'nora/deep/c', 'norah/d'])
    await files.writeText(path, '.');
  await files.remove('nora/a');
  expect(await files.list('nora')).toEqual(['b']);
  await files.remove('nora');
  expect([await files.size('nora/deep/c'), await files.size('norah/d')]).toEqual([null, 1]);
});
