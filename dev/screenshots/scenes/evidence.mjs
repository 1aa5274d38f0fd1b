import { MANAGER, openRecord } from './steps.mjs';

const scenes = {
  async record(device) {
    await openRecord(device);
    await device.captureState('populated', 'unchanged since capture');
    await device.scrollToText('History');
    await device.captureState('history');
    await device.pressControl('More actions', 'Delete record');
    await device.captureState('delete');
    await device.pressControl('Cancel', /^Photo 1 of/);
    await device.captureState('photo', 'Photo 1 of 2');
  },

  async markup(device) {
    await openRecord(device);
    await device.pressControl('Mark up');
    await device.captureState('empty', 'Tap what matters');
    const canvas = device.page.getByRole('img', { name: /^Photo with/ });
    await canvas.tap();
    await device.pressControl('Text', 'Yellow');
    const { height } = await canvas.boundingBox();
    await canvas.click({ position: { x: 150, y: height / 2 + 70 } });
    await device.fillField('Text on the photo', 'Moved 60 cm');
    await device.captureState('text');
    await device.pressControl('Done');
    await device.captureState('populated');
    await device.pressControl('Save');
    await device.captureState('saved', 'Original');
  },
};

export default { deviceOptions: MANAGER, scenes };
