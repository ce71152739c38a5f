import { Router } from 'express';

// Built on first use, so that the server starts no slower for it.
const describeApi = async (req, res) => res.json((await import('../openapi/document.js')).OPENAPI_DOCUMENT);

export default Router().get('/openapi.json', describeApi);
