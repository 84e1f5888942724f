import { APP_LINK_PATH_PREFIXES } from '@turnout/domain/links/app-links.ts';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../core/settings.ts';

/** Serves the files by which iOS and Android verify that the phone app may open this site's links. */
export function registerAssociationFiles(app: FastifyInstance, settings: Settings): void {
  const { appId, appleTeamId, androidCertificateFingerprints } = settings;
  const options = { schema: { hide: true } };

  if (appleTeamId) {
    const components = APP_LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
    app.get('/.well-known/apple-app-site-association', options, () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] },
    }));
  }

  if (androidCertificateFingerprints) {
    app.get('/.well-known/assetlinks.json', options, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
