import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '../../services/device/files';
import { sharing } from '../../services/device/sharing';
import { describeOnPlatform } from '../support/describeOnPlatform';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);
const SAVE_OPTIONS = { mimeType: 'application/pdf', fileName: 'Survey.pdf' };

beforeEach(async () => {
  jest.clearAllMocks();
  await files.writeBytes('reports/1.pdf', BYTES);
});

describe('shareFile', () => {
  it('opens the share sheet with the file, type and title', async () => {
    await sharing.shareFile('reports/1.pdf', { mimeType: 'application/pdf', title: 'Survey' });

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/reports/1.pdf', {
      mimeType: 'application/pdf',
      dialogTitle: 'Survey',
    });
  });

  it('shares a copy under the given file name', async () => {
    await sharing.shareFile('reports/1.pdf', SAVE_OPTIONS);

    const sharedFile = new File(shareAsync.mock.calls[0][0]);
    expect(sharedFile.name).toBe('Survey.pdf');
    expect(await sharedFile.bytes()).toEqual(BYTES);
  });

  it('encodes square brackets in the URI of the copy', async () => {
    await sharing.shareFile('reports/1.pdf', { ...SAVE_OPTIONS, fileName: 'Block [A].pdf' });

    expect(shareAsync.mock.calls[0][0]).toBe('file:///mock/cache/Block%20%5BA%5D.pdf');
  });
});

describeOnPlatform('ios', 'saveFile', () => {
  it('opens the share sheet', async () => {
    await sharing.saveFile('reports/1.pdf', SAVE_OPTIONS);

    expect(shareAsync.mock.calls[0][0]).toBe('file:///mock/cache/Survey.pdf');
  });
});

describeOnPlatform('android', 'saveFile', () => {
  it('writes a copy into the selected directory', async () => {
    const directory = new Directory(Paths.cache, 'selected');
    directory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

    const isSaved = await sharing.saveFile('reports/1.pdf', SAVE_OPTIONS);

    expect(isSaved).toBe(true);
    expect(await new File(directory, 'Survey.pdf').bytes()).toEqual(BYTES);
  });

  it('copies every chunk of a large file', async () => {
    const directory = new Directory(Paths.cache, 'large');
    directory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    await files.writeBytes('reports/2.pdf', new Uint8Array(9_000_000));

    await sharing.saveFile('reports/2.pdf', SAVE_OPTIONS);

    expect(new File(directory, 'Survey.pdf').size).toBe(9_000_000);
  });

  it('resolves to false when the user cancels', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

    expect(await sharing.saveFile('reports/1.pdf', SAVE_OPTIONS)).toBe(false);
  });
});
