import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findMember, findProfile } from '../../support/fakeServer/accounts';
import { FakeApiError } from '../../support/fakeServer/FakeApiError';
import { enterText, pressButton, pressControl } from '../../support/controls';
import { navigateTo, setUpAppScenario } from '../../support/renderApp';

const scenario = setUpAppScenario();

const getOrganization = () => scenario.server.organizations.get(scenario.orgId);

const openScreen = async (routeName, user = scenario.administrator) => {
  await scenario.renderApp({ user });
  await navigateTo(routeName);
};

const openMember = async (name, user) => {
  await openScreen('Members', user);
  await pressButton(name);
};

describe('members', () => {
  it('refuses a user without the permission', async () => {
    await openScreen('Members', scenario.agent);

    expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
  });

  it('searches by email address', async () => {
    await openScreen('Members');

    await enterText('Search members', 'DANA@');

    await waitFor(() => expect(screen.queryByText('Morgan Hale (you)')).not.toBeOnTheScreen());
    expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
  });

  it('lists them offline without an earlier visit', async () => {
    await scenario.renderApp({ user: scenario.administrator });
    scenario.disconnect();

    await navigateTo('Members');

    expect(await screen.findByText('Dana Reyes')).toBeOnTheScreen();
    expect(screen.getByText('Offline. Changes need a connection.')).toBeOnTheScreen();
  });

  it('shows the last sync before a removal', async () => {
    const lastSyncAt = new Date(2026, 2, 4, 9, 15).toISOString();
    Object.assign(findMember(getOrganization(), scenario.agent.id), { lastSyncAt });
    await openMember(/Dana Reyes/);

    await pressButton('Remove from organization');

    expect(await screen.findByText('Last synced 4 Mar 2026, 09:15')).toBeOnTheScreen();
  });

  it('does not let the only administrator leave', async () => {
    await openMember(/Morgan Hale \(you\)/);

    expect(await screen.findByRole('button', { name: /Leave organization/ })).toBeDisabled();
  });

  it('announces only the end of their membership to an administrator who leaves', async () => {
    const { server, orgId, administrator, agent } = scenario;
    server.addMember(orgId, agent, 'Administrator');
    server.routes['DELETE /members/{id}'] = () => {
      server.removeMember(orgId, administrator.id);
    };
    await openMember(/Morgan Hale \(you\)/);
    await pressButton('Leave organization');
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('Leave');
    await screen.findByRole('heading', { name: 'Set up your team' });

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['You are no longer a member of Demo Inspections.'],
    ]);
  });

  it('customizes the permissions of one member', async () => {
    await openMember(/Dana Reyes/);
    await pressButton(/Customize for this member/);

    await pressControl('switch', /Export reports/);
    await pressButton('Save');

    await screen.findByText('Permissions saved');
    expect(findProfile(getOrganization(), scenario.agent.id)).toMatchObject({
      customForUserId: scenario.agent.id,
      permissions: ['evidence.create', 'evidence.editOwn', 'report.export'],
    });
  });

  it('takes a member off a project', async () => {
    await openMember(/Dana Reyes/);
    await pressButton('Riverside Depot');

    await pressControl('checkbox', /Riverside Depot/);
    await pressButton('Done');

    await waitFor(() =>
      expect(scenario.server.listRows(scenario.orgId, 'project')[0].memberIds).toEqual([]),
    );
  });
});

describe('invites', () => {
  beforeEach(async () => {
    await openScreen('Members');
    await pressButton('Invite people');
    await screen.findByRole('button', { name: 'Profile: Field agent' });
  });

  it('lists every pasted address once it is invited', async () => {
    await enterText('Email addresses', 'Ana Souza <Ana@example.com>; tom@example.org');

    await pressButton('Send 2 invites');

    expect(await screen.findByRole('button', { name: /ana@example\.com/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Invited 2' })).toBeOnTheScreen();
  });

  it('sends nothing while an address is incomplete', async () => {
    await enterText('Email addresses', 'ana@example.com, tom@example');

    await pressButton('Send 1 invite');

    expect(await screen.findByText(/Correct or delete the incomplete/)).toBeOnTheScreen();
    expect(scenario.listRequests('POST /invites')).toEqual([]);
  });

  it('keeps the addresses when there is no connection', async () => {
    await enterText('Email addresses', 'ana@example.com');
    scenario.disconnect();

    await pressButton('Send 1 invite');

    expect(await screen.findByText(/^Needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue('ana@example.com');
  });

  describe('to addresses that are at their limit', () => {
    const EMAIL_LIST = 'ana@example.com, bo@example.com, tom@example.org';

    const sendRefusedInvites = async (recipients) => {
      scenario.server.routes['POST /invites'] = () => {
        const limit = { name: 'max_invites_per_recipient', value: 5 };
        throw new FakeApiError('rate_limited', { limit, recipients });
      };
      await enterText('Email addresses', EMAIL_LIST);
      await pressButton('Send 3 invites');
      await screen.findByText('Invited too often');
    };

    it('names the address', async () => {
      await sendRefusedInvites(['bo@example.com']);

      expect(await screen.findByText(/^Nothing was sent: bo@example\.com was/)).toBeOnTheScreen();
    });

    it('lists several apart from the other recipients', async () => {
      await sendRefusedInvites(['ana@example.com', 'tom@example.org']);

      expect(await screen.findByText(/^Nothing was sent: 2 addresses/)).toBeOnTheScreen();
      expect(screen.getByText('1 person to invite')).toBeOnTheScreen();
    });

    it('keeps the typed text', async () => {
      await sendRefusedInvites(['bo@example.com']);

      expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue(EMAIL_LIST);
    });

    it('clears the refusal once the address is deleted', async () => {
      await sendRefusedInvites(['bo@example.com']);

      await enterText('Email addresses', 'ana@example.com');

      await waitFor(() => expect(screen.queryByText(/invited too often/i)).not.toBeOnTheScreen());
    });
  });
});

describe('a member manager who lacks other permissions', () => {
  beforeEach(() => {
    const profile = findProfile(getOrganization(), scenario.agent.id);
    profile.permissions = ['evidence.create', 'member.manage'];
  });

  it('cannot add one to a profile, and is told why', async () => {
    await openScreen('ProfileForm', scenario.agent);

    const toggle = await screen.findByRole('switch', { name: 'Export reports' });
    expect(toggle).toBeDisabled();
    expect(toggle).toHaveTextContent(/because you don’t have it/);
    expect(screen.getByRole('switch', { name: /Add evidence/ })).toBeEnabled();
  });

  it('cannot invite an administrator', async () => {
    await openScreen('Invite', scenario.agent);

    await pressButton('Profile: Choose a profile');

    expect(await screen.findByRole('radio', { name: /Administrator/ })).toBeDisabled();
  });
});

describe('organization settings', () => {
  beforeEach(() => openScreen('OrganizationSettings'));

  it('saves a time zone found by its city', async () => {
    await pressButton(/Time zone/);
    await enterText('Search time zones', 'sao paulo');
    await pressControl('radio', /São Paulo, Brazil/);

    await pressButton('Save');

    await waitFor(() => expect(getOrganization().settings.timeZone).toBe('America/Sao_Paulo'));
  });

  it('saves the category order, with a category that was typed but not added', async () => {
    await pressButton('Move Drainage up');
    await enterText('New category', ' Roofing ');

    await pressButton('Save');

    await waitFor(() =>
      expect(getOrganization().settings.categories).toEqual(['Drainage', 'Structure', 'Roofing']),
    );
  });
});

describe('terms', () => {
  it('counts the members who accepted the current version', async () => {
    scenario.server.publishTerms({ orgId: scenario.orgId, version: '2' });
    scenario.server.acceptCurrentTerms(scenario.administrator.id, scenario.orgId);

    await openScreen('TermsAcceptances');

    expect(await screen.findByText('1 of 2 members accepted')).toBeOnTheScreen();
  });

  it('keeps an unpublished draft across a relaunch', async () => {
    await openScreen('TermsAcceptances');
    await pressButton('Write a new version');
    await enterText('Terms text', 'Wear a helmet.');
    await screen.findByText('Your draft is saved on this phone.');

    await openScreen('TermsAcceptances');
    await pressButton('Continue your draft');

    expect(await screen.findByLabelText('Terms text')).toHaveDisplayValue('Wear a helmet.');
  });
});
