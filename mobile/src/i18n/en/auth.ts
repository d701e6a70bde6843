export const auth = {
  tagline: 'Valves, wells and water lines',
  form: 'Your account',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  staffOnly:
    'For municipal staff. Accounts and passwords come from system administration.',
  problem: {
    bad_credentials: 'Wrong e-mail or password.',
    not_activated: 'Account not activated. Contact system administration.',
    throttled: 'Too many failed attempts. Wait 15 minutes and try again.',
    no_connection: 'No connection to the server. Signing in needs one.',
    server_fault: 'The server has a problem. Try again shortly.',
    upgrade_app:
      'This app is too old for the server. Upgrade the app. Your queued actions are kept.',
    upgrade_server:
      'The server is too old for this app. Ask system administration to upgrade it. Your queued actions are kept.',
    storage:
      'This device could not store the sign-in. Free some space and try again.',
  },
  ending: {
    refused: { title: 'Session expired', hint: 'Sign in again to continue.' },
    offline_too_long: {
      title: 'Offline for 7 days',
      hint: 'If this device’s date is wrong, put it right. Otherwise connect and sign in again to continue.',
    },
    deactivated: {
      title: 'Account deactivated',
      hint: 'Contact system administration.',
    },
  },
  change: {
    title: 'Change password',
    current: 'Current password',
    next: 'New password',
    again: 'Type it again',
    effect:
      'You stay signed in here. Your other devices will ask for the new password, and keep their queued actions.',
    wrong: 'This is not your current password',
    unchanged: 'Choose one that differs from the current one',
    differs: 'The two do not match',
    noConnection:
      'No connection to the server. Changing the password needs one.',
    done: 'Password changed',
  },
  access: {
    title: 'Your account has changed',
    role: 'Your role is now {{role}}. It was {{former}}.',
    zones: 'Your zones are now: {{zones}}.',
    allZones: 'You now cover all zones.',
    noZones:
      'You now have no zones: you can view the network, but not act on it.',
    seen: 'OK',
    cannotSave:
      '{{reason}}, so it cannot be saved now. What you entered stays here.',
  },
  draft: {
    kept: 'A form that you had not finished is kept.',
    resume: 'Continue writing',
    later: 'Later',
  },
  kept_one: '{{count}} queued action is kept, and will be sent when you do.',
  kept_other:
    '{{count}} queued actions are kept, and will be sent when you do.',
  frozen_one:
    '{{count}} queued action is frozen until the account is active and you sign in again.',
  frozen_other:
    '{{count}} queued actions are frozen until the account is active and you sign in again.',
  lastDay_one: 'Connect within the hour to stay signed in.',
  lastDay_other: 'Connect within {{count}} hours to stay signed in.',
};
