import { Router } from 'express';
import {
  deleteAccount,
  register,
  showAccount,
  signIn,
  signOut,
  signOutById,
  updateAccount,
} from '../controllers/accounts.controller.js';
import { changePassword, resetPassword } from '../controllers/passwords.controller.js';
import { signedIn } from '../middleware/access.middleware.js';
import { json } from '../middleware/json.middleware.js';

export default Router()
  .post('/auth/register', json, register)
  .post('/auth/sign-in', json, signIn)
  .post('/auth/sign-out', signedIn, signOut)
  .post('/auth/sign-out-by-id', json, signOutById)
  .post('/auth/reset-password', json, resetPassword)
  .get('/me', signedIn, showAccount)
  .patch('/me', signedIn, json, updateAccount)
  .delete('/me', signedIn, json, deleteAccount)
  .post('/me/password', signedIn, json, changePassword);
