import { File, Paths } from 'expo-file-system';

import { files } from '../../services/device/files';

const BYTES = new Uint8Array([1, 2, 3]);

const createCachedFile = () => {
  const file = new File(Paths.cache, 'shot.jpg');
  file.write(BYTES);
  return file;
};

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory('user');
});

describe('files', () => {
  it('moves an imported file out of the cache directory', async () => {
    const cachedFile = createCachedFile();

    await files.importFile(cachedFile.uri, 'user/photos/a.jpg');

    expect(await files.readBytes('user/photos/a.jpg')).toEqual(BYTES);
    expect(cachedFile.exists).toBe(false);
  });

  it('resolves a path against the current documents directory', async () => {
    await files.getUri('user/a.jpg');
    jest.spyOn(Paths, 'document', 'get').mockReturnValue('file:///moved/documents/');

    expect(await files.getUri('user/a.jpg')).toBe('file:///moved/documents/user/a.jpg');
  });

  it('replaces the content of an existing file', async () => {
    await files.writeBytes('user/a.bin', new Uint8Array([9]));

    await files.writeBytes('user/a.bin', BYTES);

    expect(await files.readBytes('user/a.bin')).toEqual(BYTES);
  });

  it('leaves no file after a short write', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function writeFirstByte(bytes) {
      write.call(this, bytes.slice(0, 1));
    });

    await expect(files.writeBytes('user/a.bin', BYTES)).rejects.toThrow('wrote 1 of 3 bytes');

    expect(await files.hasFile('user/a.bin')).toBe(false);
  });

  it('describes an upload by its URI, name and type', async () => {
    expect(await files.createUploadPart('user/a.jpg', 'image/jpeg')).toEqual({
      uri: 'file:///mock/document/user/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });

  it('stores a download that was requested with the given headers', async () => {
    const download = jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(async (_url, file) => file.write(BYTES));
    const headers = { Authorization: 'Bearer token' };

    await files.downloadFile({ url: 'https://api.test/file', headers, path: 'user/report.pdf' });

    expect(download.mock.calls[0][2].headers).toEqual(headers);
    expect(await files.readBytes('user/report.pdf')).toEqual(BYTES);
  });

  it('leaves no file after a download is cut', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
      file.write(BYTES);
      throw new Error('connection reset');
    });

    const download = files.downloadFile({ url: 'https://api.test/file', path: 'user/report.pdf' });

    await expect(download).rejects.toMatchObject({ status: null });
    expect(await files.hasFile('user/report.pdf')).toBe(false);
    expect(await files.hasFile('user/report.pdf.partial')).toBe(false);
  });

  it.each(['response has status 401', 'response has status: 401'])(
    'reads the HTTP status from "%s"',
    async (message) => {
      jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

      const download = files.downloadFile({ url: 'https://api.test/file', path: 'user/a.pdf' });

      await expect(download).rejects.toMatchObject({ status: 401 });
    },
  );

  it('gives no status to a download that fills the disk', async () => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));

    const download = files.downloadFile({ url: 'https://api.test/file', path: 'user/a.pdf' });

    await expect(download).rejects.not.toHaveProperty('status');
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(files.deleteFile('user/missing.jpg')).resolves.toBeUndefined();
  });

  it('deletes a directory with its content', async () => {
    await files.writeBytes('user/photos/a.jpg', BYTES);

    await files.deleteDirectory('user');

    expect(await files.hasFile('user/photos/a.jpg')).toBe(false);
  });
});
