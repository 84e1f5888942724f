import { runInThisContext } from 'node:vm';

/** Node's own `fetch`, from outside Jest's sandbox. Inside it, the global is `expo/fetch`. */
export const nodeFetch = runInThisContext('fetch');
