import { ALL_PERMISSIONS, buildTeam, findDefaultInviteProfile } from '../../../utils/team';
import { suggestNextVersion, TEAM_FIELD_RULES } from '../../../utils/teamFields';
import { profiles as PERMISSIONS_BY_PROFILE } from '../../fixtures/permissionCases.json';

const profiles = Object.entries(PERMISSIONS_BY_PROFILE).map(([name, permissions]) => ({
  id: name,
  permissions,
  customForUserId: null,
}));

const createMember = (email, status, profileId, inviteExpiresAt = null) => ({
  displayName: null,
  email,
  status,
  profileId,
  inviteExpiresAt,
});

describe('team', () => {
  it('offers every permission that an administrator holds', () => {
    expect([...ALL_PERMISSIONS].sort()).toEqual([...PERMISSIONS_BY_PROFILE.Administrator].sort());
  });

  it('counts neither an invite nor a removed member as a second administrator', () => {
    const members = [
      createMember('a@example.com', 'active', 'Administrator'),
      createMember('b@example.com', 'invited', 'Administrator'),
      createMember('c@example.com', 'removed', 'Administrator'),
    ];

    const team = buildTeam({ members, profiles });

    expect(team.members.map((member) => member.isLastAdministrator)).toEqual([true, false, false]);
  });

  it('marks an invite that has expired', () => {
    const members = [createMember('a@example.com', 'invited', 'Viewer', '2020-01-01T00:00:00Z')];

    expect(buildTeam({ members, profiles }).members[0].isInviteExpired).toBe(true);
  });

  it('invites as a field agent by default', () => {
    const team = buildTeam({ members: [], profiles });

    expect(findDefaultInviteProfile(team.profiles, ALL_PERMISSIONS).id).toBe('Field agent');
  });

  it('refuses more than 100 addresses in one invite', () => {
    const text = Array.from({ length: 101 }, (_, index) => `user${index}@example.com`).join();

    expect(TEAM_FIELD_RULES.emailList.validate(text)).toBe('team:validation.tooManyEmails');
  });

  it.each([
    ['1.9', '1.10'],
    ['v2', 'v3'],
    ['2027-01', '2027-02'],
    ['Spring', ''],
  ])('follows terms version "%s" with "%s"', (version, expectedVersion) => {
    expect(suggestNextVersion(version)).toBe(expectedVersion);
  });
});
