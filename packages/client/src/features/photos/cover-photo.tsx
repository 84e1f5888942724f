import type { ReactElement } from 'react';
import { CoverFrame } from '../../ui/graphics/photo-frame.tsx';
import { PhotoImage } from './photo-image.tsx';

/** The cover of an event or community. It is decorative: the title beside it names the subject. */
export function CoverPhoto({ photoUrl }: { photoUrl: string }): ReactElement {
  return (
    <CoverFrame>
      <PhotoImage photoUrl={photoUrl} size="thumbnail" />
    </CoverFrame>
  );
}
