import type { LinkTarget, ShareLink } from '@turnout/domain/links/link.ts';
import type { ReactElement } from 'react';
import { useAuth } from '../../core/session/context.ts';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { Logo } from '../../ui/graphics/logo.tsx';
import { Intro } from '../../ui/layout/intro.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { useLinkTarget } from './use-link-target.ts';

/** Replaces the sign-in screen's welcome for a visitor who came through `link`. */
export function LinkIntro({ link }: { link: ShareLink }): ReactElement {
  const isInvite = link.kind === 'invite';
  return (
    <>
      <Stack align="center">
        <Logo />
      </Stack>
      <Intro title={isInvite ? "You're invited" : 'Sign in to join'} align="center">
        New here? It only takes a code and a name.
      </Intro>
      {!isInvite && <PublicTargetCard link={link} />}
    </>
  );
}

function PublicTargetCard({ link }: { link: ShareLink }): ReactElement | null {
  const { data: target } = useLinkTarget(useAuth().publicApi, link);
  return target ? <LinkTargetCard target={target} /> : null;
}

export function LinkTargetCard({ target }: { target: LinkTarget }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        leading={<ActivityIcon activity={target.activity} isSolid={target.kind === 'community'} />}
        title={target.title}
        subtitle={target.summary}
      />
    </RowGroup>
  );
}
