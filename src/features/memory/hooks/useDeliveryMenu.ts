import { linkTo } from '@domain/links';
import { linkIsLive, type Delivery } from '@domain/records/delivery';
import type { Person } from '@domain/records/person';
import type { MenuItem } from '@/components/MenuSheet';
import { showToast } from '@/components/Toast';
import { useConfirm } from '@/components/useConfirm';
import { useAction, useServerAction } from '@/data/server/useAction';
import { useCapabilities } from '@/data/server/useCapabilities';
import { formatDate } from '@/lib/dates';
import { useServices } from '@/services/services';

type DeliveryMenu = (
  delivery: Delivery,
  person: Person | undefined,
  onResend: () => void,
) => MenuItem[];

export function useDeliveryMenu(now: number): DeliveryMenu {
  const { system } = useServices();
  const { pagesUrl } = useCapabilities();
  const confirm = useConfirm();
  const revoke = useServerAction('revokeDelivery');
  const share = useAction((link: string) => system.share(link));
  const copy = useAction(async (link: string) => {
    await system.copy(link);
    showToast('Link copied. Anyone who has it can open the memory.');
  });

  async function askToRevoke(deliveryId: string, person: Person | undefined): Promise<void> {
    const message = `The link sent to ${person?.name ?? 'this person'} stops working at once. A copy that they have already kept stays theirs.`;
    if (
      await confirm({
        title: 'Revoke this link?',
        message,
        confirmLabel: 'Revoke link',
        cancelLabel: 'Keep it',
        danger: true,
      })
    ) {
      await revoke.run({ deliveryId });
    }
  }

  return (delivery, person, onResend) => {
    const link = linkTo(pagesUrl, 'memory', delivery.token);
    const resend: MenuItem[] = person
      ? [
          {
            icon: 'paper-plane-outline',
            label: 'Send again',
            subtitle: 'With a new link',
            onPress: onResend,
          },
        ]
      : [];
    if (!linkIsLive(delivery, now)) return resend;
    const subtitle =
      delivery.expiresAt === null ? null : `Works until ${formatDate(delivery.expiresAt)}`;
    return [
      {
        icon: 'link-outline',
        label: 'Copy link',
        subtitle,
        disabled: !pagesUrl,
        onPress: () => void copy.run(link),
      },
      {
        icon: 'share-outline',
        label: 'Share link',
        disabled: !pagesUrl,
        onPress: () => void share.run(link),
      },
      ...resend,
      {
        icon: 'ban-outline',
        label: 'Revoke link',
        danger: true,
        onPress: () => void askToRevoke(delivery.id, person),
      },
    ];
  };
}
