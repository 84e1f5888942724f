import { drawLandscape } from '../support/draw-landscape.ts';
import type { SampleUsers } from './accounts.ts';
import { createSampleId } from './sample-id.ts';

const HUE_STEP_DEG = 110;

/** Only some users have a profile photo, so that lists show both photos and initials. */
export async function loadSampleProfilePhotos({ ben, priya }: SampleUsers): Promise<void> {
  for (const [index, { id, api }] of [ben, priya].entries()) {
    if ((await api.getMe()).photoUrl) continue;
    const { photoUrl } = await api.uploadPhoto({
      params: { id: createSampleId(id, 'profile photo') },
      body: await drawLandscape({ width: 400, height: 400, hueDeg: index * HUE_STEP_DEG }),
    });
    await api.updateMe({ body: { photoUrl } });
  }
}
