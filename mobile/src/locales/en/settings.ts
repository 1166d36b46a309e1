export const settingsEn = {
  language: { title: 'Language', device: 'Same as the device', en: 'English', es: 'Español' },
  account: 'Account',
  password: {
    title: 'Change password',
    current: 'Current password',
    changed: 'Your password was changed',
  },
  signOut: {
    label: 'Sign out',
    question: 'Sign out now?',
    anyway: 'Sign out anyway',
    stay: 'Stay signed in',
    items_one: '{{count}} item has not been uploaded.',
    items_other: '{{count}} items have not been uploaded.',
    positions: 'Some of your positions have not been uploaded.',
    kept: 'What is waiting stays on this device, and uploads when you next sign in here.',
    onTrip: 'Your trip is active, and your dispatcher will stop seeing where you are.',
  },
};
