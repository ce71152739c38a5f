import { Router } from 'express';
import { register, showAccount, signIn, signOut } from '../controllers/accounts.controller.js';
import { signedIn } from '../middleware/access.middleware.js';
import { json } from '../middleware/json.middleware.js';

export default Router()
  .post('/auth/register', json, register)
  .post('/auth/sign-in', json, signIn)
  .post('/auth/sign-out', signedIn, signOut)
  .get('/me', signedIn, showAccount);
