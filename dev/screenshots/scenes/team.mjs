import { queryDatabase } from '../../support/database.mjs';
import { ADMINISTRATOR, captureRequestStates } from './steps.mjs';

const OPEN_MEMBERS = ['Menu', 'Members & permissions'];
const INVITEE_EMAIL = 'tom@example.com';
const LIMITED_EMAIL = 'joana.ribeiro@example.com';

const scenes = {
  async members(device) {
    await captureRequestStates(device, '/members', ...OPEN_MEMBERS);
    await device.captureState('populated', 'Priya Nair');
    await device.fillField('Search members', 'Zoe');
    await device.captureState('no-match', 'Nobody matches');
    await device.pressControl('Show everyone', /Helen Carter/);
    await device.captureState('last-administrator', 'The only administrator');
    await device.pressControl('Back', /Priya Nair/);
    await device.captureState('member');
    await device.pressControl(/^Profile Field agent/);
    await device.captureState('profile-picker');
    await device.pressControl('Close', /^Projects .*Riverside Depot/);
    await device.captureState('project-picker');
    await device.pressControl('Done', /^Customize/);
    await device.captureState('customize');
    await device.pressControl('Back', 'Remove from organization');
    await device.captureState('remove');
  },

  async invite(device, { backend }) {
    await device.pressControl(...OPEN_MEMBERS, 'Invite people');
    await device.captureState('empty');
    await device.fillField('Email addresses', `${INVITEE_EMAIL}, agent@example.com, sam@example`);
    await device.captureState('populated');
    await device.pressControl('Send 1 invite');
    await device.captureState('invalid', 'Correct or delete');
    await device.fillField('Email addresses', INVITEE_EMAIL);
    await device.pressControl('Send 1 invite', new RegExp(INVITEE_EMAIL));
    await device.captureState('pending', 'Resend invite');

    await queryDatabase(
      backend.env.DATABASE_URL,
      "UPDATE memberships SET invite_expires_at = now() - interval '2 days' WHERE invited_email = $1",
      [INVITEE_EMAIL],
    );
    await device.page.reload();
    await device.pressControl(...OPEN_MEMBERS);
    await device.captureState('expired-row', 'Invite expired');
    await device.pressControl(new RegExp(INVITEE_EMAIL));
    await device.captureState('expired', 'Their code expired');
    await device.pressControl('Revoke invite');
    await device.captureState('revoke');
  },

  async 'invite-limit'(device, { backend }) {
    await queryDatabase(
      backend.env.DATABASE_URL,
      `INSERT INTO rate_limits (name, subject, attempt_count, expires_at)
       VALUES ('max_invites_per_recipient', $1, 5, now() + interval '15 minutes')
       ON CONFLICT DO NOTHING`,
      [LIMITED_EMAIL],
    );
    await device.pressControl(...OPEN_MEMBERS, 'Invite people');
    await device.fillField('Email addresses', `sam@example.com, ${LIMITED_EMAIL}`);
    await device.pressControl('Send 2 invites');
    await device.captureState('refused', 'Nothing was sent');
  },

  async profiles(device) {
    await device.pressControl(...OPEN_MEMBERS, 'Profiles');
    await device.captureState('populated', 'Can do everything');
    await device.pressControl(/^Field agent/);
    await device.goOffline();
    await device.captureState('form-offline');
    await device.scrollToText('Delete profile');
    await device.captureState('in-use');
    await device.restoreNetwork();
    await device.pressControl('Back', 'New profile', 'Save');
    await device.captureState('form-invalid', 'Give the profile a name');
    await device.fillField('Profile name', 'Client');
    await device.pressControl('Save', /^Client/, 'Delete profile');
    await device.waitForText('Profile saved', { state: 'hidden' });
    await device.captureState('delete');
  },

  async settings(device) {
    await device.pressControl('Menu', 'Organization settings');
    await device.captureState('populated', 'Evidence categories');
    await device.pressControl(/^Time zone/);
    await device.captureState('time-zone');
    await device.fillField('Search time zones', 'brazil');
    await device.captureState('time-zone-search', 'São Paulo');
    await device.pressControl('Close', /^Report language/);
    await device.captureState('language');
    await device.pressControl('Close');
    await device.fillField('New category', 'Drainage');
    await device.pressControl('Add category');
    await device.scrollToText('already in the list');
    await device.captureState('repeated-category');
  },

  async 'manage-terms'(device) {
    await captureRequestStates(device, '/terms/acceptances', 'Menu', 'Manage terms');
    await device.captureState('acceptances', 'members accepted');
    await device.pressControl('Write a new version');
    await device.captureState('editor');
    await device.pressControl('Preview');
    await device.captureState('preview');
    await device.pressControl('Publish');
    await device.captureState('publish');
    await device.pressControl('Cancel', 'Edit');
    await device.fillField('Version', '');
    await device.pressControl('Preview');
    await device.captureState('editor-invalid', 'Enter a version');
    await device.pressControl('More actions', 'Discard draft');
    await device.captureState('discard-draft');
  },
};

// Only a device that has never synced lacks the members and settings.
const unsyncedScenes = {
  async 'team-before-sync'(device) {
    await device.stallRequests('/sync');
    await device.stallRequests('/members');
    await device.signIn(ADMINISTRATOR.email);
    await device.pressControl(...OPEN_MEMBERS);
    await device.captureImmediately('members-loading');
    await device.pressControl('Back', 'Organization settings');
    await device.captureImmediately('settings-loading');
    await device.failRequests('/sync');
    await device.failRequests('/members');
    await device.page.reload();
    await device.pressControl(...OPEN_MEMBERS);
    await device.captureState('members-error', 'Try again');
    await device.pressControl('Back', 'Organization settings');
    await device.captureState('settings-error', 'haven’t reached this phone');
  },
};

export default [{ deviceOptions: ADMINISTRATOR, scenes }, { scenes: unsyncedScenes }];
