import type { ImportDetail } from '@turnout/domain/imports/activity-import.ts';
import { formatCount } from '@turnout/domain/units/count.ts';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { EventMatches } from '../../features/activity-links/event-matches.tsx';
import { describeProgress, listOutcomeCounts } from '../../features/imports/labels.ts';
import { ResultsSection } from '../../features/imports/results-section.tsx';
import { Button } from '../../ui/controls/button.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { ProgressBar } from '../../ui/status/progress-bar.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Stat } from '../../ui/status/stat.tsx';
import { Text } from '../../ui/text.tsx';

const END_TITLES = { done: 'Import finished', failed: 'Nothing was imported' };

export function ImportDetailScreen({
  route,
  navigation,
}: ScreenProps<'ImportDetail'>): ReactElement {
  const params = { id: route.params.importId };
  const query = useApiQuery('getActivityImport', { params }, { isTransient: true });
  return (
    <Screen
      header={<ScreenHeader title="Import" subtitle={query.data?.fileName} />}
      footer={
        query.data?.status === 'done' && (
          <Button
            label="See your history"
            onPress={() => navigation.popTo('Progress', { tab: 'history' })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {(job) => (
          <>
            <SummaryCard job={job} />
            <ResultsSection outcome="failed" results={job.results} />
            {job.status === 'done' && <EventMatches filter={{ importId: job.id }} />}
            <ResultsSection outcome="skipped" results={job.results} />
            <ResultsSection outcome="saved" results={job.results} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function SummaryCard({ job }: { job: ImportDetail }): ReactElement {
  return (
    <Card>
      <Stack gap="lg">
        <Text variant="heading">
          {job.status === 'running' ? describeProgress(job) : END_TITLES[job.status]}
        </Text>
        {job.status === 'running' && (
          <Stack gap="sm">
            <ProgressBar
              label="Import progress"
              value={job.processedCount}
              max={Math.max(1, job.totalCount)}
            />
            <Text variant="detail" color="muted">
              You can close the app. The import carries on.
            </Text>
          </Stack>
        )}
        <Row wrap align="flex-start">
          {listOutcomeCounts(job).map(({ label, count }) => (
            <Stat key={label} flex label={label} value={formatCount(count)} />
          ))}
        </Row>
      </Stack>
    </Card>
  );
}
