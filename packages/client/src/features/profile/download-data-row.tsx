import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { downloadFile } from '../../core/download.ts';
import { useSession } from '../../core/session/context.ts';
import { Button } from '../../ui/controls/button.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';

export function DownloadDataRow(): ReactElement {
  const session = useSession();
  const action = useAction(() =>
    downloadFile(session, 'exportMyData', {}, `turnout-${format(new Date(), 'yyyy-MM-dd')}.zip`),
  );
  return (
    <ListRow
      title="Your data"
      subtitle="Everything in one ZIP file"
      actions={
        <Button
          label="Download"
          accessibleName="Download your data"
          variant="tinted"
          size="compact"
          {...action}
        />
      }
    />
  );
}
