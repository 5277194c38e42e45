import {disk, mkdir} from 'react-native-fs';
import Share from 'react-native-share';
import {files} from './files';
import {sharing} from './sharing';

// As strict as iOS, which overwrites nothing and fails on a missing file.
jest.mock('react-native-fs', () => {
  const contents = new Map();
  const under = path =>
    [...contents.keys()].filter(file => `${file}/`.startsWith(`${path}/`));

  async function copyFile(from, to) {
    if (!contents.has(from) || contents.has(to)) {
      throw new Error(`Cannot put ${from} at ${to}`);
    }
    contents.set(to, contents.get(from));
  }

  async function unlink(path) {
    if (under(path).length === 0) {
      throw new Error(`No such file: ${path}`);
    }
    under(path).forEach(file => contents.delete(file));
  }

  return {
    disk: contents,
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    copyFile,
    unlink,
    moveFile: (from, to) => copyFile(from, to).then(() => unlink(from)),
    exists: async path => under(path).length > 0,
    mkdir: jest.fn(),
  };
});
jest.mock('react-native-share', () => ({open: jest.fn()}));

function temporaryFile(content) {
  disk.set(`/tmp/${content}`, content);
  return `file:///tmp/${content}`;
}

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});

describe('keeping', () => {
  it('moves a photo to where the system never clears it', async () => {
    await files.keep(temporaryFile('voucher'), '1.jpg');

    expect([...disk]).toEqual([['/documents/kept/1.jpg', 'voucher']]);
  });

  it('keeps its folder out of iCloud backups', async () => {
    await files.keep(temporaryFile('voucher'), '1.jpg');

    expect(mkdir).toHaveBeenCalledWith('/documents/kept', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('replaces a slip that is drawn again', async () => {
    await files.keep(temporaryFile('first'), 'slip.png');

    await files.keep(temporaryFile('second'), 'slip.png');

    expect([...disk]).toEqual([['/documents/kept/slip.png', 'second']]);
  });

  it('removes a file by its name', async () => {
    await files.keep(temporaryFile('voucher'), '1.jpg');

    await files.remove('1.jpg');

    expect(await files.exists('1.jpg')).toBe(false);
  });

  it('does not mind removing a file that is gone', async () => {
    await expect(files.remove('1.jpg')).resolves.toBeUndefined();
  });

  it('uploads a photo by its URI, name and type', async () => {
    const form = {append: jest.fn()};

    await files.appendPhoto(form, 'photo', '1.jpg');

    expect(form.append).toHaveBeenCalledWith('photo', {
      uri: 'file:///documents/kept/1.jpg',
      name: '1.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('sharing', () => {
  const sharePdf = name =>
    sharing.share({uri: temporaryFile('pdf'), name, type: 'application/pdf'});

  it('shares from the cache folder, and takes a closed sheet for no error', async () => {
    await sharePdf('ficha.pdf');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/outgoing/ficha.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it("leaves only the last taxpayer's PDF on the phone", async () => {
    await sharePdf('pagare-1.pdf');

    await sharePdf('pagare-2.pdf');

    expect([...disk.keys()]).toEqual(['/cache/outgoing/pagare-2.pdf']);
  });

  it('leaves a kept slip where it is', async () => {
    await files.keep(temporaryFile('slip'), 'slip.png');

    await sharing.share({
      uri: files.uriOf('slip.png'),
      name: 'slip.png',
      type: 'image/png',
    });

    expect(await files.exists('slip.png')).toBe(true);
  });
});
