import { useConfirm } from '@/components/useConfirm';
import { requireConnection } from '@/data/server/errors';
import { useAction, useServerAction } from '@/data/server/useAction';
import { isOnline } from '@/lib/network';
import { useServices } from '@/services/services';
import { useExportJob, type LiveExport } from './useExportJob';

export interface Export extends LiveExport {
  asking: boolean;
  ask: () => void;
  replace: () => void;
  download: () => void;
}

export function useExport(): Export {
  const { system } = useServices();
  const confirm = useConfirm();
  const live = useExportJob();
  const request = useServerAction('requestExport');
  const download = useAction(async (link: string) => {
    requireConnection(isOnline());
    await system.openUrl(link);
  });

  async function replace(): Promise<void> {
    const sure = await confirm({
      title: 'Make a new export?',
      message: 'It will hold everything as it is now. The link to the present one stops working.',
      confirmLabel: 'Make a new one',
    });
    if (sure) await request.run({ replace: true });
  }

  return {
    ...live,
    asking: request.busy,
    ask: () => void request.run({}),
    replace: () => void replace(),
    download: () => void (live.link && download.run(live.link)),
  };
}
