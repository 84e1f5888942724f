import { API_PREFIX } from '@turnout/domain/api/protocol.ts';
import { getSharePath, type ShareLink } from '@turnout/domain/links/link.ts';
import type { SystemContext } from '../../core/context.ts';
import { html, type Html } from '../pages/html.ts';
import type { PublicEvent } from './public-content.ts';

/** A file of `apps/web/static`. */
const DEFAULT_IMAGE_PATH = '/link-preview.png';

interface Preview {
  title: string;
  summary: string;
  /** The event or community whose cover is the preview's image. */
  coverOwner?: ShareLink;
}

/** The Open Graph tags from which a chat app builds its preview of `link`. */
export function renderPreviewTags(
  ctx: SystemContext,
  link: ShareLink,
  { title, summary, coverOwner }: Preview,
): Html {
  const { publicUrl } = ctx.services.settings;
  const imagePath = coverOwner ? getCoverPath(coverOwner) : DEFAULT_IMAGE_PATH;
  return html`<meta name="description" content="${summary}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Turnout" />
    <meta property="og:url" content="${publicUrl + getSharePath(link)}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${summary}" />
    <meta property="og:image" content="${publicUrl + imagePath}" />
    <meta name="twitter:card" content="summary_large_image" />`;
}

export function getCoverPath({ kind, id }: ShareLink): string {
  return `${API_PREFIX}/links/${kind}/${id}/cover.jpg`;
}

/** An event with no cover of its own is previewed with its community's. */
export function findCoverOwner(event: PublicEvent): ShareLink | undefined {
  if (event.photoUrl) return { kind: 'event', id: event.id };
  if (event.communityId && event.communityPhotoUrl)
    return { kind: 'community', id: event.communityId };
  return undefined;
}
