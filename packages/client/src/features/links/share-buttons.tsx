import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import Share from 'lucide-react-native/icons/share';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { InviteLinkPanel } from './invite-link-panel.tsx';
import { LinkPanel } from './link-panel.tsx';

const EXPLANATIONS = {
  public: 'Anyone can open this link, with or without the app.',
  members: 'Only members of the community can open this link.',
};

export function EventShareButton({ event }: { event: EventView }): ReactElement | null {
  const now = useNow();
  const { id, title, visibility } = event;
  if (event.status === 'draft') return null;
  if (visibility === 'invite' && (!event.isHost || getClosedReason(event, now))) return null;
  return (
    <ShareButton label="Share event">
      {visibility === 'invite' ? (
        <InviteLinkPanel event={event} />
      ) : (
        <LinkPanel
          link={{ kind: 'event', id }}
          title={title}
          explanation={EXPLANATIONS[visibility]}
        />
      )}
    </ShareButton>
  );
}

export function CommunityShareButton({ community }: { community: CommunityView }): ReactElement {
  return (
    <ShareButton label="Share community">
      <LinkPanel
        link={{ kind: 'community', id: community.id }}
        title={community.name}
        explanation={EXPLANATIONS.public}
      />
    </ShareButton>
  );
}

function ShareButton({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={label} onPress={() => setIsOpen(true)} />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}
