import FileArchive from 'lucide-react-native/icons/file-archive';
import FileUp from 'lucide-react-native/icons/file-up';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApiList } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { useSession } from '../../core/session/context.ts';
import { ImportRow } from '../../features/imports/import-row.tsx';
import { getUploader } from '../../features/imports/uploader.ts';
import { Button } from '../../ui/controls/button.tsx';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { Intro } from '../../ui/layout/intro.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { ProgressBar } from '../../ui/status/progress-bar.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme/tokens.ts';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const session = useSession();
  const uploader = getUploader(session);
  const { upload, failures } = useStore(uploader.store);
  const query = useApiList('listActivityImports', {});

  const chooseAction = useAction(async () => {
    const files = await session.platform.files.pickFiles();
    const [importId] = await uploader.uploadFiles(files);
    if (importId && files.length === 1 && navigation.isFocused()) {
      navigation.navigate('ImportDetail', { importId });
    }
  });

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title="Import activities" />}
      footer={
        upload ? (
          <UploadProgress {...upload} onCancel={uploader.cancelUploads} />
        ) : (
          <Button label="Choose files" icon={FileUp} {...chooseAction} />
        )
      }
    >
      <QueryList
        query={query}
        variant="rows"
        header={
          <Stack gap="xl" style={{ paddingTop: space.sm }}>
            {failures.map(({ fileName, reason }, index) => (
              <Banner key={index} tone="danger" message={`${fileName}: ${reason}`} />
            ))}
            <Instructions />
            <Section title="Recent imports" />
          </Stack>
        }
        getKey={(job) => job.id}
        renderItem={(job) => <ImportRow job={job} />}
        skeleton={<RowsSkeleton />}
        empty={<Text color="muted">The files you choose will be listed here.</Text>}
      />
    </Screen>
  );
}

function Instructions(): ReactElement {
  return (
    <>
      <Intro title="Bring your history">
        Nothing is posted, and activities you already have are skipped.
      </Intro>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Watch} />}
          title="From a watch or another app"
          subtitle="Choose its GPX, TCX or FIT files, or a ZIP of them."
        />
        <ListRow
          leading={<IconTile icon={FileArchive} />}
          title="Everything from Strava"
          subtitle="On strava.com, open Settings, then My Account, and request your archive. Choose the ZIP that Strava sends you."
        />
      </RowGroup>
    </>
  );
}

interface UploadProgressProps {
  fileName: string;
  percent: number;
  onCancel: () => void;
}

function UploadProgress({ fileName, percent, onCancel }: UploadProgressProps): ReactElement {
  return (
    <Row gap="lg">
      <Stack flex gap="sm">
        <Text variant="detailStrong" numberOfLines={1}>
          Uploading {fileName}
        </Text>
        <ProgressBar label="Upload progress" value={percent} max={100} />
      </Stack>
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </Row>
  );
}
