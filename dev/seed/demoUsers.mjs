export const DEMO_PASSWORD = 'pinproof-demo';

export const DEMO_USERS = [
  { profileName: 'Administrator', email: 'admin@example.com', displayName: 'Helen Carter' },
  { profileName: 'Manager', email: 'manager@example.com', displayName: 'Marcus Webb' },
  { profileName: 'Field agent', email: 'agent@example.com', displayName: 'Priya Nair' },
  { profileName: 'Viewer', email: 'viewer@example.com', displayName: 'Daniel Okafor' },
];
