import { defineScreenshot } from '../support/screenshots';

defineScreenshot('start-up-error', { database: 'openFails' });
