import { readSettings } from './src/config/settings.config.js';
import { User } from './src/models/accounts.model.js';
import { randomCode } from './src/services/codes.service.js';
import { replacePassword } from './src/services/credentials.service.js';
import { startServer } from './src/start-server.js';

const resetPassword = async (email) => {
  if (!email) throw new Error('Usage: node backend/reset-password.js <e-mail>');
  const settings = { ...readSettings(), host: '127.0.0.1', port: 0 };
  const { stop } = await startServer(settings);
  try {
    const user = await User.findOne({ email }).lean();
    if (!user) throw new Error(`No account has the e-mail ${email}.`);
    const password = randomCode(16);
    await replacePassword(user.id, password, settings.passwordCost);
    console.log(`The password of ${email} is now ${password}. Change it in Settings after signing in.`);
  } finally {
    await stop();
  }
};

await resetPassword(process.argv[2]?.trim().toLowerCase()).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
