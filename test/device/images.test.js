import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { images } from '../../services/device/images';
import { describeOnPlatform } from '../support/describeOnPlatform';

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const COMPLETE_JPEG = [0xff, 0xd8, 0x01, 0xff, 0xd9];

const mockSourceImage = (size, encodedBytes = COMPLETE_JPEG) => {
  const outputFile = new File(Paths.cache, 'out.jpg');
  outputFile.write(new Uint8Array(encodedBytes));
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: outputFile.uri, ...size })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image, outputFile };
};

describe('convertToJpeg', () => {
  it.each([
    ['landscape', { width: 4032, height: 3024 }, [[{ width: 2560 }]]],
    ['portrait', { width: 3024, height: 4032 }, [[{ height: 2560 }]]],
    ['small', { width: 2560, height: 1920 }, []],
  ])('limits the long edge of a %s image', async (_name, size, expectedResizeCalls) => {
    const { context } = mockSourceImage(size);

    await images.convertToJpeg('file:///cache/in.heic', 2560);

    expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
  });

  it('encodes a compressed JPEG', async () => {
    const { image } = mockSourceImage({ width: 800, height: 600 });

    const result = await images.convertToJpeg('file:///cache/in.png', 2560);

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(result).toEqual({ uri: 'file:///mock/cache/out.jpg', width: 800, height: 600 });
  });

  it('releases native memory when encoding fails', async () => {
    const { context, image } = mockSourceImage({ width: 800, height: 600 });
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(images.convertToJpeg('file:///cache/in.jpg', 2560)).rejects.toThrow('ENOSPC');

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', 'convertToJpeg with a full disk', () => {
  it.each([
    ['an empty', []],
    ['a truncated', [0xff, 0xd8, 0x01]],
  ])('rejects %s output file', async (_name, encodedBytes) => {
    mockSourceImage({ width: 800, height: 600 }, encodedBytes);

    await expect(images.convertToJpeg('file:///cache/in.jpg', 2560)).rejects.toThrow('end marker');
  });

  it('deletes a truncated output file', async () => {
    const { outputFile } = mockSourceImage({ width: 800, height: 600 }, [0xff, 0xd8, 0x01]);

    await images.convertToJpeg('file:///cache/in.jpg', 2560).catch(() => {});

    expect(outputFile.exists).toBe(false);
  });
});
