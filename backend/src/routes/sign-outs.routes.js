import { Router } from 'express';
import { signOutById } from '../controllers/sign-outs.controller.js';
import { json } from '../middleware/json.middleware.js';

export default Router().post('/auth/sign-out-by-id', json, signOutById);
