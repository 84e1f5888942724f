import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { ShareLink } from '@turnout/domain/links/link.ts';
import { getHome } from '@turnout/domain/users/home.ts';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../core/routes.ts';
import { useAuthState, useSession } from '../core/session/context.ts';
import { LinkIntro } from '../features/links/link-intro.tsx';
import { useLinkTarget } from '../features/links/use-link-target.ts';
import { Deferred } from '../navigation/deferred.tsx';
import { Button } from '../ui/controls/button.tsx';
import { Screen } from '../ui/layout/screen.tsx';
import { QueryFailure } from '../ui/query/query-failure.tsx';
import type { QueryState } from '../ui/query/query-state.ts';
import { DetailSkeleton } from '../ui/status/skeleton.tsx';
import { SignInFlow } from './account/sign-in-screen.tsx';

/** It exists at every stage, so a link outlasts sign-in and onboarding. */
export function SharedLinkScreen({ route }: ScreenProps<'SharedLink'>): ReactElement {
  const link = route.params;
  if (useAuthState().status !== 'signed-in')
    return <SignInFlow intro={<LinkIntro link={link} />} />;
  return <SignedInLink key={link.id} link={link} />;
}

function SignedInLink({ link }: { link: ShareLink }): ReactElement {
  const isOnboarded = useStore(useSession().meStore, (me) => getHome(me) !== null);
  return isOnboarded ? <LinkRedirect link={link} /> : <NewcomerLink link={link} />;
}

function NewcomerLink({ link }: { link: ShareLink }): ReactElement {
  const query = useLinkTarget(useSession().api, link);
  const navigation = useNavigation();
  const target = query.data;
  if (target) return <Deferred render={({ NameStep }) => <NameStep target={target} />} />;
  return (
    <UnresolvedLink
      query={query}
      onContinue={() => navigation.reset({ routes: [{ name: 'Onboarding' }] })}
    />
  );
}

/** Opens the link's detail screen. Joining is left to the user, so a link alone joins nothing. */
function LinkRedirect({ link }: { link: ShareLink }): ReactElement {
  const navigation = useNavigation();
  const query = useLinkTarget(useSession().api, link);
  // The detail screen can still show what is cached, or what only members may see.
  const target = query.data ?? (query.isError && link.kind !== 'invite' ? link : null);

  useEffect(() => {
    if (!target) return;
    const detailRoute =
      target.kind === 'community'
        ? { name: 'CommunityDetail', params: { communityId: target.id } }
        : { name: 'EventDetail', params: { eventId: target.id } };
    navigation.dispatch(
      navigation.canGoBack()
        ? StackActions.replace(detailRoute.name, detailRoute.params)
        : CommonActions.reset({ routes: [{ name: 'Tabs' }, detailRoute] }),
    );
  }, [navigation, target]);

  return (
    <UnresolvedLink
      query={query}
      onContinue={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
    />
  );
}

interface UnresolvedLinkProps {
  query: QueryState<unknown>;
  onContinue: () => void;
}

function UnresolvedLink({ query, onContinue }: UnresolvedLinkProps): ReactElement {
  const { error } = query;
  return (
    <Screen
      footer={error && <Button label="Continue to Turnout" variant="tinted" onPress={onContinue} />}
    >
      {error ? <QueryFailure query={query} error={error} /> : <DetailSkeleton />}
    </Screen>
  );
}
