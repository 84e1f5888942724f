import { uniqBy } from 'es-toolkit/array/uniqBy';

/** An `http(s)` address with no credentials in it. Punctuation at its end belongs to the sentence. */
const LINK = /https?:\/\/((?:[a-z\d-]+\.)+[a-z\d-]+)(?:[/?#]\S*[^\s.,;:!?)'"])?/gi;

export function findLinks(text: string): { url: string; host: string }[] {
  const links = [...text.matchAll(LINK)].map(([url, host = url]) => ({ url, host }));
  return uniqBy(links, (link) => link.url);
}
