// The native side of expo/fetch, over real HTTP. Response bodies are buffered, not streamed.
import { installExpoModule } from '../support/expo-modules.ts';
import { nodeFetch } from '../support/node-fetch.ts';
import { connectivity } from './network.ts';

class NativeResponse extends globalThis.expo.SharedObject {
  get _rawHeaders() {
    return [...this.nodeResponse.headers];
  }
  get status() {
    return this.nodeResponse.status;
  }
  arrayBuffer() {
    return this.nodeResponse.arrayBuffer();
  }
  text() {
    return this.nodeResponse.text();
  }
}

class NativeRequest {
  abortController = new AbortController();

  constructor(response) {
    this.response = response;
  }
  async start(url, { method, headers }, body) {
    if (!connectivity.isConnected)
      throw new Error('The Internet connection appears to be offline.');
    const { signal } = this.abortController;
    this.response.nodeResponse = await nodeFetch(url, { method, headers, body, signal });
  }
  cancel() {
    this.abortController.abort();
  }
}

installExpoModule('ExpoFetchModule', { NativeRequest, NativeResponse });
