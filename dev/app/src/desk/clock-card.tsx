import { useMutation } from '@tanstack/react-query';
import { Button } from '@turnout/client/ui/controls/button.tsx';
import { Card } from '@turnout/client/ui/layout/card.tsx';
import { Row, Stack } from '@turnout/client/ui/layout/stack.tsx';
import { Banner } from '@turnout/client/ui/status/banner.tsx';
import { Tag } from '@turnout/client/ui/status/tag.tsx';
import { Text } from '@turnout/client/ui/text.tsx';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInSecond,
  millisecondsInWeek,
} from 'date-fns/constants';
import { format } from 'date-fns/format';
import { useEffect, useState, type ReactElement } from 'react';
import { formatClockOffset } from '../clock-offset.ts';
import { advanceServerClock } from '../control-client.ts';
import { broadcastClockOffset, subscribeToClockOffset } from '../platform/clock.ts';

const CLOCK_STEPS = [
  { label: '+1 hour', durationMs: millisecondsInHour },
  { label: '+1 day', durationMs: millisecondsInDay },
  { label: '+1 week', durationMs: millisecondsInWeek },
];

export function ClockCard({ initialOffsetMs }: { initialOffsetMs: number }): ReactElement {
  const now = useCurrentTime();
  const [offsetMs, setOffsetMs] = useState(initialOffsetMs);
  useEffect(() => subscribeToClockOffset(setOffsetMs), []);
  const advance = useMutation({
    mutationFn: advanceServerClock,
    onSuccess: ({ clockOffsetMs }) => broadcastClockOffset(clockOffsetMs),
  });

  return (
    <Card>
      <Stack gap="xs">
        <Row justify="space-between">
          <Text role="heading" aria-level={2} variant="detailStrong" color="muted">
            Clock
          </Text>
          <Tag label={formatClockOffset(offsetMs)} tone={offsetMs > 0 ? 'warning' : 'neutral'} />
        </Row>
        <Text variant="title">{format(now, 'EEE d MMM, H:mm')}</Text>
      </Stack>
      <Row>
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <Button
            key={label}
            label={label}
            variant="tinted"
            size="compact"
            flex
            isBusy={advance.isPending && advance.variables === durationMs}
            isDisabled={advance.isPending}
            onPress={() => advance.mutate(durationMs)}
          />
        ))}
      </Row>
      <Text variant="caption" color="muted">
        Moves the server and both phones, and runs the work that falls due. It never moves back.
      </Text>
      {advance.error && <Banner tone="danger" message={advance.error.message} />}
    </Card>
  );
}

function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, []);
  return now;
}
