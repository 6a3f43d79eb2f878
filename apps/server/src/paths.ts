import { fileURLToPath } from 'node:url';

// src/ and the bundle in dist/ lie equally deep, so these hold for both.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_FOLDER = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
