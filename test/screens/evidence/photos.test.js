import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { usePhotoImportStore } from '../../../stores/photoImportStore';
import { DENIED_PERMISSION, GRANTED_PERMISSION } from '../../support/fakeCaptureAdapters';
import { pressButton, enterText } from '../../support/controls';
import { setUpCaptureScenario } from '../../support/setUpCaptureScenario';

const FIX = { lat: 51.38742, lng: 0.54318, accuracyM: 4 };

const scenario = setUpCaptureScenario();

const renderCamera = (params) => scenario.renderEditor({ startsWithCamera: true, ...params });

const renderDraftWithPhotos = async (photoCount) => {
  const { workspace, addPhoto } = scenario.device;
  const { id: draftId } = await workspace.drafts.openDraft({ eventId: scenario.eventId });
  await Promise.all(Array.from({ length: photoCount }, () => addPhoto(draftId)));
  scenario.renderEditor({ draftId });
};

describe('camera', () => {
  it('saves a record with shutter, Done and Save, without a location or typing', async () => {
    renderCamera({ category: 'Drainage' });

    await pressButton('Take photo');
    await pressButton('Done');

    expect(await scenario.saveRecord()).toMatchObject({
      title: expect.stringMatching(/^Drainage at \d\d:\d\d$/),
      photos: [{ captureSource: 'camera', lat: null, lng: null }],
    });
  });

  it('limits the long edge of a shot to 2560 px', async () => {
    renderCamera();

    await pressButton('Take photo');

    await waitFor(() =>
      expect(scenario.adapters.images.convertToJpeg).toHaveBeenCalledWith(expect.any(String), 2560),
    );
  });

  it('includes a shot that is still being converted when Save is pressed', async () => {
    let finishConversion;
    const { images, createImageFile } = scenario.adapters;
    images.convertToJpeg.mockReturnValue(new Promise((resolve) => (finishConversion = resolve)));
    renderCamera();
    await pressButton('Take photo');
    await pressButton('Done');
    await pressButton('Save');

    await act(async () => finishConversion({ uri: createImageFile(), width: 40, height: 30 }));

    await screen.findByText('Origin screen');
    expect(await scenario.listRecords()).toMatchObject([{ photoCount: 1 }]);
  });

  it('stays open after a system back action until the shot is taken', async () => {
    let finishShot;
    const { camera, createImageFile } = scenario.adapters;
    camera.takePictureAsync.mockReturnValue(new Promise((resolve) => (finishShot = resolve)));
    renderCamera();
    await pressButton('Take photo');

    await act(async () => scenario.navigation.goBack());

    expect(scenario.navigation.getCurrentRoute().name).toBe('Camera');
    await act(async () => finishShot({ uri: createImageFile() }));
    expect((await scenario.saveRecord()).photos).toHaveLength(1);
  });

  it('takes a second shot when the shutter is pressed during the first', async () => {
    let finishShot;
    const { camera, createImageFile } = scenario.adapters;
    camera.takePictureAsync.mockReturnValueOnce(new Promise((resolve) => (finishShot = resolve)));
    renderCamera();
    await pressButton('Take photo');

    await pressButton('Take photo');
    await act(async () => finishShot({ uri: createImageFile() }));
    await pressButton('Done');

    expect((await scenario.saveRecord()).photos).toHaveLength(2);
  });

  it('tells the user when a shot resolves without a file', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    scenario.adapters.camera.takePictureAsync.mockResolvedValue({ width: 40, height: 30 });
    renderCamera();

    await pressButton('Take photo');

    await waitFor(() =>
      expect(showToast).toHaveBeenCalledWith({
        type: 'error',
        text1: 'That photo wasn’t taken. Check the phone’s free space and try again.',
      }),
    );
    expect(scenario.takeReportedErrors()).toMatchObject([
      { message: 'takePictureAsync resolved without a uri' },
    ]);
  });

  it('queues no shot past the limit of 50 photos', async () => {
    scenario.adapters.camera.takePictureAsync.mockReturnValue(new Promise(() => {}));
    await renderDraftWithPhotos(49);
    await pressButton('Add photo');
    await screen.findByLabelText('49 photos');

    await pressButton('Take photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('tags a shot with a fix that arrives after the shutter', async () => {
    renderCamera();
    await pressButton('Take photo');

    await scenario.emitFix(FIX, { watchCount: 3 });
    await pressButton('Done');

    expect((await scenario.saveRecord()).photos).toMatchObject([FIX]);
  });

  it('passes flash, torch and zoom to the preview', async () => {
    renderCamera();

    await pressButton('Flash: auto');
    fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
    await pressButton('Zoom');

    expect(screen.getByText('Camera preview').props).toMatchObject({
      flash: 'on',
      enableTorch: true,
      zoom: 0.15,
    });
  });

  it('explains a denied permission, and starts once it is granted in the settings', async () => {
    const { camera } = scenario.adapters;
    camera.getPermission.mockResolvedValue(DENIED_PERMISSION);
    renderCamera();
    await screen.findByText('Allow the camera');
    camera.getPermission.mockResolvedValue(GRANTED_PERMISSION);

    await scenario.returnToForeground();

    expect(await screen.findByText('Camera preview')).toBeVisible();
  });
});

describe('durability', () => {
  const restartProcess = async () => {
    screen.unmount();
    usePhotoImportStore.setState({ imports: [] });
    await scenario.device.restart();
  };

  it('restores text and two photos after the process is killed in the camera', async () => {
    scenario.renderEditor();
    await enterText('Title', 'Blocked gully');
    await pressButton('Add photo');
    await pressButton('Take photo');
    await pressButton('Take photo');
    await screen.findByLabelText('2 photos');

    await restartProcess();
    const [{ id: draftId }] = await scenario.listDrafts();
    scenario.renderEditor({ draftId });

    expect(await screen.findByRole('button', { name: 'Photo 2 of 2' })).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Blocked gully');
  });

  it('adds a shot to its draft after the process is killed before the conversion', async () => {
    scenario.adapters.images.convertToJpeg.mockRejectedValueOnce(new Error('process killed'));
    renderCamera();
    await scenario.emitFix(FIX, { watchCount: 2 });
    await pressButton('Take photo');
    await screen.findByText('1 photo couldn’t be stored');
    scenario.takeReportedErrors();

    await restartProcess();
    scenario.adapters.files.purgeCache();
    const [{ id: draftId }] = await scenario.listDrafts();
    scenario.renderEditor({ draftId });

    expect((await scenario.saveRecord()).photos).toMatchObject([
      { captureSource: 'camera', ...FIX },
    ]);
  });

  it('uploads a shot after the cache is purged and the documents directory moves', async () => {
    renderCamera();
    await pressButton('Take photo');
    await pressButton('Done');
    const { id } = await scenario.saveRecord();

    scenario.adapters.files.purgeCache();
    scenario.adapters.files.moveDocumentsDirectory('file:///moved');
    await scenario.device.syncOnce();

    expect((await scenario.device.getEvidence(id)).photos).toMatchObject([{ uploadState: 'done' }]);
  });

  const captureOnFullDisk = async (params) => {
    scenario.adapters.files.setDiskFull(true);
    scenario.renderEditor(params);
    await enterText('Title', 'Blocked gully');
    await pressButton('Add photo');
    await pressButton('Take photo');
    await screen.findByText('1 photo couldn’t be stored');
    await pressButton('Done');
    scenario.takeReportedErrors();
  };

  it('does not save a record whose photo could not be written', async () => {
    await captureOnFullDisk();

    await pressButton('Save');

    expect(await screen.findByText('Not saved')).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Blocked gully');
    expect(await scenario.listRecords()).toEqual([]);
  });

  it('withdraws that refusal when the photo is left out', async () => {
    await captureOnFullDisk();
    await pressButton('Save');
    await screen.findByText('Not saved');

    await pressButton('Leave out');

    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it('removes that photo from the draft when it is left out', async () => {
    await captureOnFullDisk();

    await pressButton('Leave out');

    await waitFor(async () =>
      expect(await scenario.listDrafts()).toMatchObject([{ rawPhotos: [] }]),
    );
  });

  it('keeps offering that photo when leaving it out fails', async () => {
    await captureOnFullDisk();
    const { drafts } = scenario.device.workspace;
    jest.spyOn(drafts, 'removePhoto').mockRejectedValueOnce(new Error('disk I/O error'));

    await pressButton('Leave out');

    expect(screen.getByText('1 photo couldn’t be stored')).toBeVisible();
    expect(scenario.takeReportedErrors()).toMatchObject([{ message: 'disk I/O error' }]);
  });

  it('saves a later edit after the draft with that photo is discarded', async () => {
    const evidenceId = await scenario.device.captureEvidence(scenario.eventId);
    await captureOnFullDisk({ evidenceId });
    await pressButton('Close');
    await pressButton('Discard');
    await screen.findByText('Origin screen');

    scenario.renderEditor({ evidenceId });
    await enterText('Title', 'Loose cover');

    expect((await scenario.saveRecord()).title).toBe('Loose cover');
  });

  it('stores that photo on retry once there is space', async () => {
    await captureOnFullDisk();
    scenario.adapters.files.setDiskFull(false);

    await pressButton('Try again');

    expect((await scenario.saveRecord()).photoCount).toBe(1);
  });
});

describe('gallery', () => {
  it('includes photos that are still being copied when Save is pressed', async () => {
    let finishSelection;
    const { gallery, createImageFile } = scenario.adapters;
    gallery.selectImages.mockReturnValue(new Promise((resolve) => (finishSelection = resolve)));
    scenario.renderEditor();
    await enterText('Title', 'Blocked gully');
    // pressButton would wait for the selection.
    fireEvent.press(screen.getByRole('button', { name: 'Gallery' }));
    await waitFor(() => expect(gallery.selectImages).toHaveBeenCalled());
    await pressButton('Save');

    await act(async () => finishSelection([{ uri: createImageFile(), exif: {} }]));

    await screen.findByText('Origin screen');
    expect(await scenario.listRecords()).toMatchObject([{ photoCount: 1 }]);
  });

  it('keeps the time and position of the photo, not those of the device', async () => {
    const { gallery, createImageFile } = scenario.adapters;
    const exif = {
      DateTimeOriginal: '2026:03:04 09:15:00',
      OffsetTimeOriginal: '+00:00',
      GPSLatitude: 10,
      GPSLongitude: 20,
    };
    gallery.selectImages.mockResolvedValue([{ uri: createImageFile(), exif }]);
    scenario.renderEditor();
    await scenario.emitFix(FIX);

    await pressButton('Gallery');

    expect((await scenario.saveRecord()).photos).toMatchObject([
      { captureSource: 'gallery', takenAt: '2026-03-04T09:15:00.000Z', lat: 10, lng: 20 },
    ]);
  });

  it('explains a denied permission', async () => {
    scenario.adapters.gallery.getPermission.mockResolvedValue(DENIED_PERMISSION);
    scenario.renderEditor();

    await pressButton('Gallery');

    expect(await screen.findByText('Allow your photos')).toBeVisible();
  });
});

describe('photo strip', () => {
  it('saves a caption', async () => {
    await renderDraftWithPhotos(1);

    await pressButton('Photo 1 of 1');
    await enterText('Caption', 'From the north');
    await pressButton('Done');

    expect((await scenario.saveRecord()).photos).toMatchObject([{ caption: 'From the north' }]);
  });

  it('removes a photo after confirmation', async () => {
    await renderDraftWithPhotos(1);
    await enterText('Title', 'Blocked gully');

    await pressButton('Photo 1 of 1');
    await pressButton('Remove photo');
    await pressButton('Remove');

    expect((await scenario.saveRecord()).photos).toEqual([]);
  });
});
