import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { downloadFile } from '../../core/download.ts';
import { useSession } from '../../core/session/context.ts';
import { Button } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useAction } from '../../ui/use-action.ts';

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
