import { ImageManipulator } from 'expo-image-manipulator';

import { images } from '../../services/device/images';

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const mockSourceImage = (size) => {
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out.jpg', ...size })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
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
    expect(result).toEqual({ uri: 'file:///cache/out.jpg', width: 800, height: 600 });
  });

  it('releases native memory when encoding fails', async () => {
    const { context, image } = mockSourceImage({ width: 800, height: 600 });
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(images.convertToJpeg('file:///cache/in.jpg', 2560)).rejects.toThrow('ENOSPC');

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(1);
  });
});
