import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {
  createElement,
  useEffect,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
} from 'react';
import { ScreenHeader } from '../ui/layout/screen-header.tsx';
import { Screen } from '../ui/layout/screen.tsx';
import { EmptyState } from '../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../ui/status/skeleton.tsx';
import { loadChunk, useChunkState, type Chunk } from './chunk-loader.ts';

type PropsByName = { [Name in keyof Chunk]: ComponentProps<Chunk[Name]> & object };
type ComponentsByName = { [Name in keyof Chunk]: ComponentType<PropsByName[Name]> };

/** Draws the screen that the deferred chunk exports under the route's name. */
export function DeferredScreen<Name extends keyof Chunk>(
  props: PropsByName[Name] & { route: { name: Name } },
): ReactElement {
  const name: Name = props.route.name;
  return (
    <Deferred
      render={(chunk: ComponentsByName) => createElement<PropsByName[Name]>(chunk[name], props)}
    />
  );
}

/** Fills the screen with a placeholder until the deferred chunk has loaded. */
export function Deferred({ render }: { render: (chunk: Chunk) => ReactElement }): ReactElement {
  const { chunk, hasFailed } = useChunkState();
  return chunk ? render(chunk) : <Placeholder hasFailed={hasFailed} />;
}

function Placeholder({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const navigation = useNavigation();
  const hasBackButton = navigation.getState()?.type === 'stack' && navigation.canGoBack();
  useEffect(() => loadChunk(), []);
  return (
    <Screen header={<ScreenHeader title="Turnout" variant={hasBackButton ? 'stack' : 'large'} />}>
      {hasFailed ? (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          message="This screen couldn't be loaded"
          hint="Check your connection."
          action={{ label: 'Try again', onPress: loadChunk }}
        />
      ) : (
        <RowsSkeleton />
      )}
    </Screen>
  );
}
