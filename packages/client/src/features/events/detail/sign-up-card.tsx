import { DRAW_REASONS } from '@turnout/domain/events/draw.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getDrawTime, type SignUpPhase } from '@turnout/domain/events/sign-up.ts';
import { formatPeopleCount } from '@turnout/domain/units/count.ts';
import Clock from 'lucide-react-native/icons/clock';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactElement } from 'react';
import { IconTile } from '../../../ui/graphics/icon-tile.tsx';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { Card } from '../../../ui/layout/card.tsx';
import { Row, Stack } from '../../../ui/layout/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { formatDeadline } from '../labels.ts';
import { useSignUpPhase } from '../use-sign-up-phase.ts';

const DRAW_RULES =
  'No need to rush. Spots go by lot: first to those who missed out last time, and last to recent no-shows.';

interface Explanation {
  title: string;
  subtitle?: string;
  body?: string;
}

/** When sign-up opens, how the draw works, or why the user got their result. */
export function SignUpCard({ event }: { event: EventView }): ReactElement | null {
  const explanation = explainSignUp(event, useSignUpPhase(event), useNow());
  if (!explanation) return null;
  const { title, subtitle, body } = explanation;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={event.drawWindowHours ? Dices : Clock} tone="accent" />
        <Stack flex>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="detail" color="muted">
              {subtitle}
            </Text>
          )}
        </Stack>
      </Row>
      {body !== undefined && <Text variant="detail">{body}</Text>}
    </Card>
  );
}

function explainSignUp(event: EventView, phase: SignUpPhase, now: Date): Explanation | null {
  if (phase.name === 'open') return explainResult(event);
  const deadline = formatDeadline(phase.endsAt, now);
  if (phase.name === 'window') {
    const subtitle = `${formatPeopleCount(event.enteredCount)} entered so far`;
    return { title: `Draw closes: ${deadline}`, subtitle, body: DRAW_RULES };
  }
  const title = `Sign-up opens: ${deadline}`;
  const drawAt = getDrawTime(event);
  if (!drawAt) return { title, subtitle: 'First come, first served' };
  return { title, subtitle: `Draw closes: ${formatDeadline(drawAt, now)}`, body: DRAW_RULES };
}

function explainResult({ enteredCount, registration }: EventView): Explanation | null {
  if (enteredCount > 0)
    return { title: 'The draw has closed', subtitle: 'Results are on their way' };
  if (!registration.drawPriority) return null;
  return { title: 'Your turn in the draw', subtitle: DRAW_REASONS[registration.drawPriority] };
}
