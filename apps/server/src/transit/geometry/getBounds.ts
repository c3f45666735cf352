export { getBounds } from '@taktline/core';
