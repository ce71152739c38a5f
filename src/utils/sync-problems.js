/** What to call each reason why sync stopped, and what to tell someone who is waiting for it. */
export const SYNC_PROBLEMS = {
  offline: {
    label: 'Offline',
    icon: 'cloud-offline-outline',
    hint: 'The server cannot be reached. Check your connection, and the download will carry on by itself.',
  },
  slow: {
    label: 'Slow connection',
    icon: 'hourglass-outline',
    hint: 'The connection is slow. The download carries on by itself.',
  },
  server: {
    label: 'Server trouble',
    icon: 'server-outline',
    hint: 'The server is failing. The app keeps trying; tell your admin if this lasts.',
  },
  outdated: {
    label: 'The server needs upgrading',
    icon: 'arrow-up-circle-outline',
    hint: 'This app is newer than its server. Ask your admin to upgrade the server.',
  },
  fault: {
    label: 'The app could not sync',
    icon: 'bug-outline',
    hint: 'Something went wrong in the app, which keeps trying. Close it and open it again if this lasts.',
  },
};
