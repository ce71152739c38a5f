let accounts = 0;

export const PASSWORD = 'correct horse battery';

/** Calls the API as the holder of `token`. Each call resolves to `{status, body, headers}`. */
export const clientOf = (url, token) => {
  const call = (method) => async (path, body) => {
    const isFile = body instanceof Uint8Array;
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(!isFile && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: isFile ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: answer, headers: response.headers };
  };
  return {
    url,
    token,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
};

export const newAccount = async (url, name) => {
  const email = `person${(accounts += 1)}.${Date.now()}@example.com`;
  const { body } = await clientOf(url).post('/auth/register', { name, email, password: PASSWORD });
  return { ...clientOf(url, body.token), user: body.user };
};

/** A time zone where it is about noon, so that a workspace's day, week and month cannot end during a test. */
export const noonZone = () => {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
};

export const newAdmin = async (url, timeZone = 'Europe/London') => {
  const account = await newAccount(url, 'Grid Admin');
  return { ...account, ...(await account.post('/workspaces', { name: 'North Grid', timeZone })).body };
};

export const newMember = async (admin, role, name = `Crew ${role}`) => {
  const account = await newAccount(admin.url, name);
  const { code } = (await admin.post('/invites', { role })).body;
  return { ...account, ...(await account.post('/workspaces/join', { code })).body };
};
