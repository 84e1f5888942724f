import { useNavigation } from '@react-navigation/native';
import type { ActivityImport } from '@turnout/domain/imports/activity-import.ts';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { describeOutcome, describeProgress } from './labels.ts';

export function ImportRow({ job }: { job: ActivityImport }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={job.fileName}
      subtitle={job.status === 'running' ? describeProgress(job) : describeOutcome(job)}
      numberOfLines={2}
      leading={<StatusTile job={job} />}
      onPress={() => navigation.navigate('ImportDetail', { importId: job.id })}
    />
  );
}

function StatusTile({ job }: { job: ActivityImport }): ReactElement {
  if (job.status === 'running') return <IconTile icon={Clock} />;
  if (job.failedCount > 0) return <IconTile icon={TriangleAlert} tone="warning" />;
  return <IconTile icon={Check} tone="accent" />;
}
