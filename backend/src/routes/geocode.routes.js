import { Router } from 'express';
import { geocode } from '../controllers/geocode.controller.js';
import { anyMember } from '../middleware/access.middleware.js';

export default Router().get('/geocode', anyMember, geocode);
