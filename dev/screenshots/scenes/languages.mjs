import { randomUUID } from 'node:crypto';

import { captureEmailedCode } from '../../support/inbox.mjs';
import { ADMINISTRATOR, openProject } from './steps.mjs';

const OPTIONS_BY_SCENE_NAME = {
  portuguese: { language: 'pt-BR' },
  spanish: { language: 'es' },
  'large-text': { fontScale: 2 },
};

async function visitMainScreens(device) {
  const pressKeys = (...keys) => device.pressControl(...keys.map((key) => device.getString(key)));

  await device.captureState('sign-in', device.getString('account:signIn.recoverAccount'));
  await device.signIn(ADMINISTRATOR.email);
  await device.captureState('projects', 'City Works Department');
  await pressKeys('menu:tabs.map');
  const [pinLabelPrefix] = device.getString('map:pinLabel').split('{{');
  await device.pressControl(new RegExp(`^${pinLabelPrefix}`));
  await device.captureState('map');
  await pressKeys('menu:tabs.reports');
  await device.captureState('reports');
  await pressKeys('menu:tabs.menu');
  await device.captureState('menu');
  await pressKeys('menu:tabs.projects');
  await openProject(device);
  await device.captureState('project', 'Workshop walk-through');
  await pressKeys('projects:detail.findingsTab');
  await device.captureState('findings');
  await pressKeys('projects:detail.eventsTab');
  await device.pressControl(/^Follow-up: /);
  await device.captureState('checklist');
  await device.scrollToText(device.getString('events:detail.checklistTab'));
  await device.captureState('checklist-tabs');
  await device.scrollToText('Ceiling stain');
  await device.captureState('checklist-cards');
  await pressKeys('common:actions.more');
  await device.captureState('event-menu');
  await pressKeys('events:detail.edit');
  await device.captureState('event-form');
  await pressKeys('common:actions.close', 'common:actions.back');
  await device.pressControl(/^Retaining wall survey/);
  await device.captureState('event');
  await pressKeys('reports:export.open');
  await device.captureState('export', 'Standard');
  await device.scrollToText(device.getString('reports:export.include'));
  await device.captureState('export-options');
  await pressKeys('common:actions.back');
  await device.pressControl(/Vertical crack at bay 3/);
  await device.captureState('record');
  await pressKeys('markup:title');
  await device.captureState('markup');
  await pressKeys('common:actions.close', 'common:actions.back', 'events:detail.addEvidence');
  await device.captureState('editor');
  await pressKeys('evidence:photos.add');
  await device.captureState('camera');
}

async function visitTermsGate(device, { backend }) {
  const email = `${randomUUID()}@example.com`;
  await device.pressControl(new RegExp(device.getString('account:signIn.createAccount')));
  await device.fillField(device.getString('account:fields.email'), email);
  const code = await captureEmailedCode(backend.inboxUrl, email, () =>
    device.pressControl(device.getString('account:emailLink.submit')),
  );
  await device.fillField(device.getString('account:fields.code'), code);
  await device.pressControl(device.getString('account:continue'));
  await device.captureState('gate', device.getString('account:terms.decline'));
}

async function visitAdministrationScreens(device) {
  await device.pressControl('Menu');
  await device.scrollToText('Organization settings');
  await device.captureState('rows');
  await device.pressControl('Members & permissions');
  await device.captureState('members', 'Priya Nair');
  await device.pressControl(/Priya Nair/);
  await device.captureState('member');
  await device.pressControl(/^Customize/);
  await device.captureState('permissions');
  await device.pressControl('Back', 'Back', 'Profiles');
  await device.captureState('profiles', 'Can do everything');
  await device.pressControl('Back', 'Organization settings');
  await device.captureState('settings', 'Evidence categories');
  await device.pressControl('Back', 'Report templates');
  await device.captureState('templates', 'Standard');
  await device.pressControl('New template', 'Fields');
  await device.captureState('template-fields');
  await device.page.reload();
  await device.pressControl('Menu', 'Signed-in devices');
  await device.captureState('devices', 'Office PC');
  await device.pressControl('Back', /Everything is sent/);
  await device.captureState('sync-status');
}

// Each scene is its own group, so that it starts on a signed-out device.
const localizedGroups = Object.entries(OPTIONS_BY_SCENE_NAME).flatMap(([name, deviceOptions]) => [
  { deviceOptions, scenes: { [name]: visitMainScreens } },
  { deviceOptions, scenes: { [`${name}-terms`]: visitTermsGate } },
]);

export default [
  ...localizedGroups,
  {
    deviceOptions: { ...ADMINISTRATOR, fontScale: 2 },
    scenes: { 'large-text-administration': visitAdministrationScreens },
  },
];
