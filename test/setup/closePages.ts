import { closeBrowser, closePages } from '../e2e/support/browser';

afterEach(closePages);
afterAll(closeBrowser);
