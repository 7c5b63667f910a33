// Runs before each test file of the `ios` and `android` Jest projects.
/* eslint-disable @react-native/no-deep-imports -- React Native exports its polyfills only by path. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

// React Native's preset replaces this JavaScript too, not only the native module below it.
jest.unmock('react-native/Libraries/Linking/Linking');

// `Platform` keeps the module that it finds at import, and other stubs import it.
require('./modules/platformConstants');
// Libraries look up their native module at import, so every stub is registered first.
for (const fileName of readdirSync(path.join(__dirname, 'modules'))) {
  require(`./modules/${fileName}`);
}

// Replaces Node's fetch, FormData, Blob, URL, WebSocket and AbortController with React Native's.
require('react-native/Libraries/Core/setUpXHR');
// The fetch polyfill is lazy, and must load before anything reads `Request` or `Response`.
require('react-native/Libraries/Network/fetch');
