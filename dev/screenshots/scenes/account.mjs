import { captureEmailedCode } from '../../support/inbox.mjs';
import { AGENT } from './steps.mjs';

async function enterEmailedCode(device, { inboxUrl }, email) {
  await device.fillField('Email', email);
  const code = await captureEmailedCode(inboxUrl, email, () => device.pressControl('Send email'));
  await device.captureState('code', 'Check your email');
  await device.fillField('Code', code);
  await device.pressControl('Continue');
}

const newUserScenes = {
  async 'sign-in'(device) {
    await device.captureState('empty', 'Forgot password?');
    await device.pressControl('Sign in');
    await device.captureState('invalid');
    await device.signIn('nobody@example.com');
    await device.page.getByRole('alert').waitFor();
    await device.captureState('refused');
    await device.goOffline();
    await device.pressControl('Sign in');
    await device.captureState('offline');
  },

  async 'new-user'(device, { backend }) {
    await device.pressControl(/Create an account/);
    await device.captureState('email');
    await enterEmailedCode(device, backend, 'ana@example.com');
    await device.captureState('terms', 'Decline');
    await device.pressControl('Accept');
    await device.captureState('name', 'About you');
    await device.fillField('Your name', 'Ana Souza');
    await device.pressControl('Continue', 'Join with a code');
    await device.captureState('join');
    await device.pressControl('Create new');
    await device.fillField('Organization name', 'Harbour Inspections');
    await device.captureState('organization');
    await device.pressControl('Create organization');
    await device.captureState('projects-empty', 'No projects yet');
    await device.pressControl('Map');
    await device.captureState('map-empty');
    await device.pressControl('Reports');
    await device.captureState('reports-empty', 'No reports yet');
    await device.pressControl('Projects', 'New project', 'Create project');
    await device.captureState('project-form-invalid');
    await device.fillField('Project name', 'Riverside Depot');
    await device.pressControl('Create project');
    await device.captureState('project-empty', 'No events yet');
    await device.pressControl('Findings');
    await device.captureState('findings-empty');
    await device.pressControl('Events', 'Add event');
    await device.fillField('Event title', 'Retaining wall survey');
    await device.pressControl('Create event');
    await device.goOffline();
    await device.captureState('event-empty-offline', 'No evidence yet');
    await device.pressControl('Export');
    await device.captureState('export-empty');
  },
};

async function resetPassword(device, { backend }) {
  await device.pressControl('Forgot password?');
  await enterEmailedCode(device, backend, AGENT.email);
  await device.captureState('password', 'Choose a password');
}

async function startFirstSync(device) {
  await device.stallRequests('/sync');
  await device.signIn(AGENT.email);
  await device.waitForText('Demo Inspections');
  await device.captureImmediately('loading');
  await device.goOffline();
  await device.captureImmediately('offline');
}

async function failLaunch(device) {
  await device.failRequests('/me');
  await device.signIn(AGENT.email);
  await device.captureState('error', 'Your account didn’t load');
}

export default [
  { scenes: newUserScenes },
  { scenes: { 'reset-password': resetPassword } },
  { scenes: { launch: failLaunch } },
  { scenes: { 'first-sync': startFirstSync } },
];
